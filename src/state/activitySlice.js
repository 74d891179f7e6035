import { createSlice } from '@reduxjs/toolkit';
import { getLocalDate } from '../utils/calendar';
import { answerChecked, progressReset } from './actions';

export const MAX_STORED_DAYS = 14;
export const MAX_RECENT_RESULTS = 20;

export const activityPersistConfig = { key: 'activity', version: 1 };

// `days` lists { date, answerCount, correctCount, mistakes }, where `mistakes` maps a mistake kind
// to { count, example }. `recentResults` maps a tense ID to its latest `isCorrect` values.
const initialState = { days: [], recentResults: {} };

// Days are evicted in insertion order, so dates from a wrong clock cannot displace later practice.
function getOrCreateDay(days, date) {
  if (!days.some(day => day.date === date)) {
    days.push({ date, answerCount: 0, correctCount: 0, mistakes: {} });
  }
  if (days.length > MAX_STORED_DAYS) {
    days.shift();
  }
  return days.find(day => day.date === date);
}

function recordMistake(day, { question, input, mistake }) {
  day.mistakes[mistake.kind] = {
    count: (day.mistakes[mistake.kind]?.count ?? 0) + 1,
    example: {
      prompt: question.prompt,
      input: input.replace(/\s+/g, ' ').trim(),
      answer: question.answers[0],
    },
  };
}

const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(answerChecked, (state, { payload }) => {
        const { question, isCorrect, mistake, checkedAt } = payload;
        const day = getOrCreateDay(state.days, getLocalDate(checkedAt));
        day.answerCount += 1;
        if (isCorrect) {
          day.correctCount += 1;
        } else if (mistake) {
          recordMistake(day, payload);
        }
        state.recentResults[question.tenseId] = [
          ...(state.recentResults[question.tenseId] ?? []),
          isCorrect,
        ].slice(-MAX_RECENT_RESULTS);
      })
      .addCase(progressReset, () => initialState),
});

export default activitySlice.reducer;
