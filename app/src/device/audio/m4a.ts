import { type AacStream, SAMPLES_PER_FRAME } from './adts';

// The boxes and their fields are those of ISO/IEC 14496-12, for one audio track in one chunk.

const FIXED_POINT_ONE = 0x1_0000;
const FULL_VOLUME = 0x100_0000;
const IDENTITY_MATRIX = [FIXED_POINT_ONE, 0, 0, 0, FIXED_POINT_ONE, 0, 0, 0, 0x4000_0000];
const UNDETERMINED_LANGUAGE = 0x55c4_0000;
const BOX_HEADER_BYTES = 8;

function join(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((total, { length }) => total + length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

function words(numbers: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(numbers.length * 4));
  numbers.forEach((number, index) => view.setUint32(index * 4, number));
  return new Uint8Array(view.buffer);
}

function ascii(text: string): Uint8Array {
  return Uint8Array.from(text, (letter) => letter.charCodeAt(0));
}

function box(type: string, ...parts: Uint8Array[]): Uint8Array {
  const body = join(parts);
  return join([words([BOX_HEADER_BYTES + body.length]), ascii(type), body]);
}

function descriptor(tag: number, body: number[]): number[] {
  return [tag, body.length, ...body];
}

function describeFormat({ objectType, rateIndex, sampleRate, channels }: AacStream): Uint8Array {
  const config = (objectType << 11) | (rateIndex << 7) | (channels << 3);
  const aacConfig = descriptor(5, [config >> 8, config & 0xff]);
  const unstatedRates = new Array<number>(11).fill(0);
  const decoder = descriptor(4, [0x40, 0x15, ...unstatedRates, ...aacConfig]);
  const elementaryStream = descriptor(3, [0, 0, 0, ...decoder, ...descriptor(6, [2])]);

  return box(
    'mp4a',
    words([0, 1, 0, 0, (channels << 16) | 16, 0, sampleRate * FIXED_POINT_ONE]),
    box('esds', words([0]), Uint8Array.from(elementaryStream)),
  );
}

function indexFrames(stream: AacStream, firstFrameAt: number): Uint8Array {
  const count = stream.frames.length;
  return box(
    'stbl',
    box('stsd', words([0, 1]), describeFormat(stream)),
    box('stts', words([0, 1, count, SAMPLES_PER_FRAME])),
    box('stsc', words([0, 1, 1, count, 1])),
    box('stsz', words([0, 0, count]), words(stream.frames.map(({ length }) => length))),
    box('stco', words([0, 1, firstFrameAt])),
  );
}

function describeMovie(stream: AacStream, firstFrameAt: number): Uint8Array {
  const samples = stream.frames.length * SAMPLES_PER_FRAME;
  const timing = [0, 0, 0, stream.sampleRate, samples];
  const inThisFile = box('dinf', box('dref', words([0, 1]), box('url ', words([1]))));

  const media = box(
    'mdia',
    box('mdhd', words([...timing, UNDETERMINED_LANGUAGE])),
    box('hdlr', words([0, 0]), ascii('soun'), words([0, 0, 0]), ascii('\0')),
    box('minf', box('smhd', words([0, 0])), inThisFile, indexFrames(stream, firstFrameAt)),
  );
  const track = [3, 0, 0, 1, 0, samples, 0, 0, 0, FULL_VOLUME, ...IDENTITY_MATRIX, 0, 0];
  const movie = [...timing, FIXED_POINT_ONE, FULL_VOLUME, 0, 0, ...IDENTITY_MATRIX];

  return box(
    'moov',
    box('mvhd', words([...movie, 0, 0, 0, 0, 0, 0, 2])),
    box('trak', box('tkhd', words(track)), media),
  );
}

/** Puts the frames, as they are, in an .m4a file. Nothing is encoded again. */
export function writeM4a(stream: AacStream): Uint8Array {
  const fileType = box('ftyp', ascii('M4A '), words([0]), ascii('M4A mp42isom'));
  const firstFrameAt = fileType.length + BOX_HEADER_BYTES;
  return join([fileType, box('mdat', join(stream.frames)), describeMovie(stream, firstFrameAt)]);
}
