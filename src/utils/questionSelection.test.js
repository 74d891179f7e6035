import fc from 'fast-check';
import { drawQuestions } from './questionSelection';

const OPTIONS = ['a', 'b', 'c', 'd'];

const createPool = length =>
  Array.from({ length }, (_, id) => ({ id, options: OPTIONS, wordBank: [] }));

function createRandom(values) {
  let index = 0;
  return () => values[index++ % values.length];
}

const randomArbitrary = fc
  .array(fc.double({ min: 0, max: 0.999, noNaN: true }), { minLength: 1 })
  .map(createRandom);

describe('drawQuestions', () => {
  it('draws ten distinct questions', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 15, max: 60 }),
        randomArbitrary,
        (size, random) => {
          const ids = drawQuestions(createPool(size), random).map(
            ({ id }) => id,
          );
          expect(new Set(ids).size).toBe(10);
        },
      ),
      { seed: 1 },
    );
  });

  it('keeps every option', () => {
    fc.assert(
      fc.property(randomArbitrary, random => {
        const [{ options }] = drawQuestions(createPool(1), random);
        expect([...options].sort()).toEqual(OPTIONS);
      }),
      { seed: 1 },
    );
  });

  it('shuffles the options anew for each attempt', () => {
    const pool = createPool(1);
    const random = createRandom([0, 0.4, 0.3, 0.2, 0.1, 0, 0.2, 0.1, 0.4, 0.3]);

    const orders = [1, 2].map(() =>
      drawQuestions(pool, random)[0].options.join(''),
    );

    expect(orders).toEqual(['dcba', 'badc']);
  });

  it('draws the whole pool when it has fewer than ten questions', () => {
    expect(drawQuestions(createPool(3))).toHaveLength(3);
  });
});
