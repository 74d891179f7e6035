import fc from 'fast-check';
import { DAY_MS } from '../config/constants';
import { TENSE_IDS } from '../config/tenses';
import { answerChecked, progressReset } from './actions';
import activityReducer, {
  MAX_RECENT_RESULTS,
  MAX_STORED_DAYS,
} from './activitySlice';
import {
  selectHasActivity,
  selectWeakTenses,
  selectWeekSummary,
} from './selectors/activity';

const TODAY = '2027-01-10';
const getTime = (dayOfMonth, hour = 12, minute = 0) =>
  new Date(2027, 0, dayOfMonth, hour, minute).getTime();

const createAnswer = ({
  tenseId = 'pastSimple',
  isCorrect = false,
  kind,
  input = 'goed',
  checkedAt = getTime(10),
} = {}) =>
  answerChecked({
    question: { tenseId, prompt: 'I ___ home.', answers: ['went'] },
    input,
    isCorrect,
    mistake: kind ? { kind } : null,
    checkedAt,
  });

const repeatAnswer = (count, fields) => Array(count).fill(createAnswer(fields));
const createState = actions => ({
  activity: actions.reduce(activityReducer, undefined),
});
const getWeek = actions => selectWeekSummary(createState(actions), TODAY);
const listDailyCounts = actions =>
  getWeek(actions).dailyCounts.map(day => day.answerCount);

describe('the week summary', () => {
  it('totals answers and correct answers', () => {
    const week = getWeek([
      ...repeatAnswer(3, { isCorrect: true, checkedAt: getTime(8) }),
      createAnswer(),
    ]);
    expect(week).toMatchObject({ answerCount: 4, correctCount: 3 });
  });

  it('splits answers at local midnight', () => {
    const times = [getTime(9, 23, 59), getTime(10, 0, 0)];
    expect(
      listDailyCounts(times.map(checkedAt => createAnswer({ checkedAt }))),
    ).toEqual([0, 0, 0, 0, 0, 1, 1]);
  });

  it('covers today and the six dates before it', () => {
    const times = [getTime(3, 23, 59), getTime(4, 0, 0)];
    expect(
      listDailyCounts(times.map(checkedAt => createAnswer({ checkedAt }))),
    ).toEqual([1, 0, 0, 0, 0, 0, 0]);
  });

  it('counts an answer as today’s after a time zone change moves the date back', () => {
    expect(
      listDailyCounts([
        createAnswer({ checkedAt: getTime(11) }),
        createAnswer(),
      ]),
    ).toEqual([0, 0, 0, 0, 0, 0, 2]);
  });

  it('records new answers after a period with the clock far ahead', () => {
    const futureAnswers = Array.from({ length: MAX_STORED_DAYS }, (_, index) =>
      createAnswer({ checkedAt: getTime(100 + index) }),
    );
    expect(getWeek([...futureAnswers, createAnswer()]).answerCount).toBe(1);
  });

  it.each([
    ['2027-03-16', '2027-03-10'],
    ['2027-11-09', '2027-11-03'],
    ['2027-01-02', '2026-12-27'],
  ])('has seven distinct dates that end at %s', (today, firstDate) => {
    const { dailyCounts } = selectWeekSummary(
      createState([createAnswer()]),
      today,
    );
    const dates = [...new Set(dailyCounts.map(day => day.date))];
    expect([dates.length, dates[0], dates[6]]).toEqual([7, firstDate, today]);
  });
});

describe('common mistakes', () => {
  it('lists the three most frequent kinds, in order', () => {
    const { commonMistakes } = getWeek([
      ...repeatAnswer(1, { kind: 'negation' }),
      ...repeatAnswer(2, { kind: 'spelling' }),
      ...repeatAnswer(3, { kind: 'wordOrder' }),
      ...repeatAnswer(2, { kind: 'agreement', checkedAt: getTime(8) }),
      ...repeatAnswer(2, { kind: 'agreement' }),
    ]);
    expect(commonMistakes.map(({ kind, count }) => [kind, count])).toEqual([
      ['agreement', 4],
      ['wordOrder', 3],
      ['spelling', 2],
    ]);
  });

  it('keeps the latest example, without extra spaces', () => {
    const { commonMistakes } = getWeek([
      createAnswer({ kind: 'spelling', checkedAt: getTime(9) }),
      createAnswer({ kind: 'spelling', input: ' have   goed ' }),
    ]);
    expect(commonMistakes[0].example).toEqual({
      prompt: 'I ___ home.',
      input: 'have goed',
      answer: 'went',
    });
  });

  it('omits unclassified and older mistakes', () => {
    const week = getWeek([
      createAnswer({ kind: 'spelling', checkedAt: getTime(3) }),
      createAnswer(),
    ]);
    expect(week.commonMistakes).toEqual([]);
  });
});

describe('weak tenses', () => {
  const createRound = (tenseId, score) => [
    ...repeatAnswer(10 - score, { tenseId }),
    ...repeatAnswer(score, { tenseId, isCorrect: true }),
  ];
  const listTenseIds = actions =>
    selectWeakTenses(createState(actions)).map(tense => tense.tenseId);

  it('are those below 80%, lowest first', () => {
    expect(
      listTenseIds([
        ...createRound('presentSimple', 7),
        ...createRound('futureSimple', 8),
        ...createRound('pastSimple', 2),
      ]),
    ).toEqual(['pastSimple', 'presentSimple']);
  });

  it('need at least five answers', () => {
    expect(listTenseIds(repeatAnswer(4))).toEqual([]);
  });

  it('exclude a tense whose recent answers are correct', () => {
    expect(
      listTenseIds(
        [0, 9, 9].flatMap(score => createRound('pastSimple', score)),
      ),
    ).toEqual([]);
  });
});

it('clears all activity on a progress reset', () => {
  const state = createState([...repeatAnswer(5), progressReset()]);
  expect(selectHasActivity(state)).toBe(false);
  expect(selectWeakTenses(state)).toEqual([]);
});

it('stays bounded for any sequence of answers and clock values', () => {
  const answerFields = fc.record({
    tenseId: fc.constantFrom(...TENSE_IDS.slice(0, 2)),
    isCorrect: fc.boolean(),
    kind: fc.constantFrom('spelling', 'agreement', undefined),
    checkedAt: fc.integer({ min: getTime(1), max: getTime(1) + 60 * DAY_MS }),
  });
  fc.assert(
    fc.property(fc.array(answerFields, { minLength: 100 }), answers => {
      const { days, recentResults } = createState(
        answers.map(createAnswer),
      ).activity;
      expect(days.length).toBeLessThanOrEqual(MAX_STORED_DAYS);
      Object.values(recentResults).forEach(results =>
        expect(results.length).toBeLessThanOrEqual(MAX_RECENT_RESULTS),
      );
    }),
    { seed: 1, numRuns: 10 },
  );
});
