import fc from 'fast-check';
import { createSimulation, TENSE_IDS } from '../../dev/jest/simulation';
import { DAY_MS, LEVELS } from '../config/constants';
import { getRouteResource } from '../navigation/routeResources';
import { selectIsLocked } from './selectors/access';
import { selectTenseProgress } from './selectors/progress';

jest.useFakeTimers();

const FREE_TENSE_ID = 'presentSimple';
const isFree = ({ tenseId, level = 1 }) =>
  tenseId === FREE_TENSE_ID && level === 1;

const LEVEL_PARAMS = TENSE_IDS.flatMap(tenseId =>
  LEVELS.map(level => ({ tenseId, level })),
);
const PAID_ROUTES = [
  ...['TutorChat', 'IrregularVerbs', 'VerbTest', 'ListeningRound'].map(
    name => ({ name }),
  ),
  ...['Lesson', 'LevelSelect'].map(name => ({
    name,
    params: { tenseId: 'pastSimple' },
  })),
  ...['Exercise', 'Review'].flatMap(name =>
    LEVEL_PARAMS.filter(params => !isFree(params)).map(params => ({
      name,
      params,
    })),
  ),
];

const createAction = (name, argument = fc.constant(null), weight = 1) => ({
  arbitrary: fc.tuple(fc.constant(name), argument),
  weight,
});
const tenseIdArbitrary = fc.constantFrom(...TENSE_IDS);
const attemptArbitrary = fc.record({
  tenseId: tenseIdArbitrary,
  level: fc.constantFrom(...LEVELS),
  score: fc.nat(10),
});
const createDuration = (minDays, maxDays) =>
  fc
    .integer({ min: minDays * 24, max: maxDays * 24 })
    .map(hourCount => (hourCount * DAY_MS) / 24);

const sequenceArbitrary = fc.array(
  fc.oneof(
    createAction('completeAttempt', attemptArbitrary, 4),
    createAction('abandonAttempt', attemptArbitrary),
    createAction('resetProgress'),
    createAction('downloadPack', tenseIdArbitrary, 3),
    createAction('removePack', tenseIdArbitrary),
    createAction('advanceClock', createDuration(1, 9), 3),
    createAction('shiftDeviceClock', createDuration(-30, 10), 3),
    createAction('purchasePlan', undefined, 2),
    createAction('refundPurchase'),
    createAction('setOnline', fc.constantFrom(false, false, true), 3),
    createAction('restartApp', undefined, 2),
  ),
  { minLength: 30, maxLength: 30 },
);

/** Runs `checkStep(simulation)` after each action of each sequence. */
const checkSequences = (numRuns, checkStep) =>
  fc.assert(
    fc.asyncProperty(fc.noBias(sequenceArbitrary), async actions => {
      const simulation = await createSimulation();
      for (const [name, argument] of actions) {
        await simulation.performAction(name, argument);
        await checkStep(simulation);
      }
    }),
    { seed: 1, numRuns },
  );

const isRouteOpen = (state, route) =>
  !selectIsLocked(state, getRouteResource(route));

it('keeps each best score at the highest since the last reset', () =>
  checkSequences(5, ({ getState, model }) => {
    for (const { tenseId, level } of LEVEL_PARAMS) {
      const scores = model.completedAttempts
        .filter(item => item.tenseId === tenseId && item.level === level)
        .map(item => item.score);
      expect(
        selectTenseProgress(getState(), tenseId).bestScore[level - 1],
      ).toBe(scores.length > 0 ? Math.max(...scores) : null);
    }
  }));

it('opens no paid route or review question without an entitlement', async () => {
  let reviewedQuestionCount = 0;

  await checkSequences(
    20,
    async ({ getState, isEntitled, loadReviewQuestions }) => {
      if (!isEntitled()) {
        const questions = await loadReviewQuestions();
        reviewedQuestionCount += questions.length;
        expect([
          ...PAID_ROUTES.filter(route => isRouteOpen(getState(), route)),
          ...questions.filter(question => !isFree(question)),
        ]).toEqual([]);
      }
    },
  );

  expect(reviewedQuestionCount).toBeGreaterThan(0);
});

it('opens every paid route to a subscriber who is online', async () => {
  expect.hasAssertions();

  await checkSequences(5, ({ getState, model }) => {
    if (model.isSubscribed && model.isOnline) {
      expect(
        PAID_ROUTES.filter(route => !isRouteOpen(getState(), route)),
      ).toEqual([]);
    }
  });
});
