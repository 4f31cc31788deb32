const HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;
const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
];

export const SAMPLES_PER_FRAME = 1024;

type AacFormat = { objectType: number; rateIndex: number; sampleRate: number; channels: number };
export type AacStream = AacFormat & { frames: Uint8Array[] };

type Frame = { format: AacFormat; start: number; end: number };

/** The header's fields are laid out in ISO/IEC 13818-7, section 6.2. */
function readFrameAt(view: DataView, offset: number): Frame | null {
  const bits = view.getUint32(offset);
  const hasSyncWord = ((bits >>> 16) & 0xfff6) === 0xfff0;
  const hasChecksum = ((bits >>> 16) & 1) === 0;
  const objectType = ((bits >>> 14) & 0b11) + 1;
  const rateIndex = (bits >>> 10) & 0b1111;
  const channels = (bits >>> 6) & 0b111;
  const sampleRate = SAMPLE_RATES[rateIndex];

  const start = offset + HEADER_BYTES + (hasChecksum ? CHECKSUM_BYTES : 0);
  const end = offset + ((view.getUint32(offset + 2) >>> 5) & 0x1fff);
  if (!hasSyncWord || !sampleRate || end <= start) return null;
  return { format: { objectType, rateIndex, sampleRate, channels }, start, end };
}

/** Reads the whole frames of an ADTS stream, wherever it was cut off. Null if it has none. */
export function readAdts(bytes: Uint8Array): AacStream | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let stream: AacStream | null = null;
  let offset = 0;

  while (offset + HEADER_BYTES <= bytes.length) {
    const frame = readFrameAt(view, offset);
    if (frame && frame.end <= bytes.length) {
      stream ??= { ...frame.format, frames: [] };
      stream.frames.push(bytes.subarray(frame.start, frame.end));
    }
    offset = frame ? frame.end : offset + 1;
  }
  return stream;
}

export function secondsOf({ frames, sampleRate }: AacStream): number {
  return (frames.length * SAMPLES_PER_FRAME) / sampleRate;
}
