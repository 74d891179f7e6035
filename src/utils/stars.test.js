import { calculateStars } from './stars';

it.each([
  [null, 0],
  [0, 0],
  [4, 0],
  [5, 1],
  [6, 1],
  [7, 2],
  [8, 2],
  [9, 3],
  [10, 3],
])('gives a score of %s %i stars', (score, starCount) => {
  expect(calculateStars(score)).toBe(starCount);
});
