import { getTenseState, isLevelUnlocked } from './mastery';

const createProgress = changes => ({
  lessonCompleted: false,
  bestScore: [null, null, null],
  lastPractisedAt: 1,
  ...changes,
});

describe('isLevelUnlocked', () => {
  it.each([
    [1, [null, null, null], true],
    [2, [null, null, null], false],
    [2, [6, null, null], false],
    [2, [7, null, null], true],
    [3, [10, 6, null], false],
    [3, [7, 7, null], true],
  ])('level %i with best scores %j is %s', (level, bestScore, expected) => {
    expect(isLevelUnlocked(createProgress({ bestScore }), level)).toBe(
      expected,
    );
  });
});

describe('getTenseState', () => {
  it('is notStarted before any practice', () => {
    const progress = createProgress({ lastPractisedAt: null });

    expect(getTenseState(progress)).toBe('notStarted');
  });

  it.each([
    [true, 8, 'mastered'],
    [true, 7, 'practising'],
    [false, 10, 'practising'],
  ])(
    'with lessonCompleted %s and %i at level 3 is %s',
    (lessonCompleted, score, expected) => {
      const bestScore = [10, 10, score];

      expect(
        getTenseState(createProgress({ lessonCompleted, bestScore })),
      ).toBe(expected);
    },
  );
});
