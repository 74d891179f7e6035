import { MASTERY_SCORE, QUESTIONS_PER_ATTEMPT } from '../config/constants';
import { getLocalDate } from './calendar';

const CHART_DAY_COUNT = 7;
const MAX_LISTED_ITEMS = 3;
const MIN_RESULT_COUNT = 5;
const TARGET_ACCURACY = MASTERY_SCORE / QUESTIONS_PER_ATTEMPT;

const sumField = (records, fieldName) =>
  records.reduce((sum, record) => sum + record[fieldName], 0);

// After travel to the west, an answer's date can be tomorrow's. It then counts as today's.
function getChartDate(date, today) {
  return date === getLocalDate(today, 1) ? today : date;
}

/** `days` are in date order, so each kind keeps its latest example. */
function listCommonMistakes(days) {
  const mistakesByKind = {};
  days
    .flatMap(day => Object.entries(day.mistakes))
    .forEach(([kind, { count, example }]) => {
      const previousCount = mistakesByKind[kind]?.count ?? 0;
      mistakesByKind[kind] = { kind, count: previousCount + count, example };
    });
  return Object.values(mistakesByKind)
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_LISTED_ITEMS);
}

/** Summarizes the stored `days` for the seven dates that end at `today` (YYYY-MM-DD). */
export function summarizeWeek(days, today) {
  const dates = Array.from({ length: CHART_DAY_COUNT }, (_, index) =>
    getLocalDate(today, index + 1 - CHART_DAY_COUNT),
  );
  const filterDays = date =>
    days.filter(day => getChartDate(day.date, today) === date);
  const weekDays = dates.flatMap(filterDays);
  return {
    dailyCounts: dates.map(date => ({
      date,
      answerCount: sumField(filterDays(date), 'answerCount'),
    })),
    answerCount: sumField(weekDays, 'answerCount'),
    correctCount: sumField(weekDays, 'correctCount'),
    commonMistakes: listCommonMistakes(weekDays),
  };
}

/** Lists the tenses whose recent accuracy is below the mastery score's, lowest first. */
export function listWeakTenses(recentResults) {
  return Object.entries(recentResults)
    .map(([tenseId, results]) => {
      const answerCount = results.length;
      const correctCount = results.filter(Boolean).length;
      const accuracy = correctCount / answerCount;
      return { tenseId, answerCount, correctCount, accuracy };
    })
    .filter(
      ({ answerCount, accuracy }) =>
        answerCount >= MIN_RESULT_COUNT && accuracy < TARGET_ACCURACY,
    )
    .sort((first, second) => first.accuracy - second.accuracy)
    .slice(0, MAX_LISTED_ITEMS);
}
