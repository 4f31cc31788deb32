import { expect, test } from 'vitest';
import { dotDistance, layOutDial, pointAt, ringsDragged, spokeSpacing } from './geometry';

const MOST_VALUES = 7;

const dials = [320, 360, 390, 460].flatMap((size) =>
  [4, 12, 18, 30].map((longestName) => ({ size, longestName, ...layOutDial(size, longestName) })),
);

test('every name’s box stays on the screen', () => {
  const clipped = dials.filter(({ size, name }) => {
    return Math.hypot(name.distance + name.height / 2, name.width / 2) > size / 2;
  });

  expect(clipped).toEqual([]);
});

test('each of seven names stays inside its own slice of the dial', () => {
  const colliding = dials.filter(({ name }) => {
    return Math.atan2(name.width / 2, name.distance - name.height / 2) > Math.PI / MOST_VALUES;
  });

  expect(colliding).toEqual([]);
});

test('seven dots fit in the centre without touching', () => {
  const crowded = dials.filter(
    ({ radius, dotSize }) => spokeSpacing(1, MOST_VALUES, radius) < dotSize,
  );

  expect(crowded).toEqual([]);
});

test('a dot on the outer ring stays clear of its name', () => {
  const covered = dials.filter(({ radius, dotSize, name }) => {
    return dotDistance(5, radius) + dotSize / 2 > name.distance - name.height / 2;
  });

  expect(covered).toEqual([]);
});

test('a drag along a spoke, from the middle ring to the centre, is two rings in', () => {
  const drag = pointAt(135, dotDistance(1, 150) - dotDistance(3, 150));

  expect(ringsDragged(drag, 135, 150)).toBeCloseTo(-2);
});

test('a drag across a spoke changes no ring', () => {
  expect(ringsDragged(pointAt(45, 80), 135, 150)).toBeCloseTo(0);
});
