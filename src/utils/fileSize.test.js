import { formatMegabytes } from './fileSize';

it.each([
  [0, '0 MB'],
  [1, '0.1 MB'],
  [4_200_000, '4.2 MB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatMegabytes(sizeBytes)).toBe(expected);
});
