import { expect, test } from 'vitest';
import { readAdts, secondsOf } from './adts';
import { writeM4a } from './m4a';

/** AAC-LC, 44.1 kHz, mono. */
function adtsFrame(sound) {
  const length = 7 + sound.length;
  const header = [0xff, 0xf1, 0x50, 0x40, length >> 3, ((length & 7) << 5) | 0x1f, 0xfc];
  return Buffer.concat([Buffer.from(header), Buffer.from(sound)]);
}

function record(sounds) {
  return Buffer.concat(sounds.map(adtsFrame));
}

function boxBody(m4a, type) {
  const file = Buffer.from(m4a);
  const start = file.indexOf(type) - 4;
  return file.subarray(start + 8, start + file.readUInt32BE(start));
}

/** Finds each frame as a player does: from the file's index. */
function play(m4a) {
  const sizes = boxBody(m4a, 'stsz');
  let offset = boxBody(m4a, 'stco').readUInt32BE(8);
  return Array.from({ length: sizes.readUInt32BE(8) }, (_, index) => {
    const start = offset;
    offset += sizes.readUInt32BE(12 + index * 4);
    return Buffer.from(m4a.subarray(start, offset)).toString();
  });
}

test('every frame of a recording is found through the memo’s index', () => {
  const sounds = ['one', 'two', 'three'.repeat(100)];

  expect(play(writeM4a(readAdts(record(sounds))))).toEqual(sounds);
});

test('a recording that a kill cut off keeps each whole frame', () => {
  const recording = record(['one', 'two', 'three']);

  for (let lost = 1; lost <= adtsFrame('three').length; lost++) {
    expect(play(writeM4a(readAdts(recording.subarray(0, -lost))))).toEqual(['one', 'two']);
  }
});

test('bytes before the first frame are passed over', () => {
  const recording = Buffer.concat([Buffer.from('ID3 and a tag'), record(['one'])]);

  expect(play(writeM4a(readAdts(recording)))).toEqual(['one']);
});

test('a recording with no whole frame is no memo', () => {
  expect(readAdts(adtsFrame('one').subarray(0, 8))).toBeNull();
});

test('a memo’s length comes from its frames', () => {
  const tenMinutes = record(Array(25_840).fill('.'));

  expect(secondsOf(readAdts(tenMinutes))).toBeCloseTo(600, 1);
});

test('the memo tells the decoder the recording’s own format', () => {
  const lowComplexityMonoAt44100 = '05021208';

  const m4a = writeM4a(readAdts(record(['one'])));

  expect(boxBody(m4a, 'esds').toString('hex')).toContain(lowComplexityMonoAt44100);
});
