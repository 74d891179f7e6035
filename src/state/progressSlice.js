import { createSlice } from '@reduxjs/toolkit';
import { LEVELS, QUESTIONS_PER_ATTEMPT } from '../config/constants';
import { TENSE_IDS } from '../config/tenses';
import { progressReset } from './actions';

// Totals are kept per tense, so dropping old attempts loses no count or best score.
export const MAX_STORED_ATTEMPTS = 200;

const initialTenseProgress = {
  lessonCompleted: false,
  bestScore: LEVELS.map(() => null),
  attemptCount: 0,
  lastPractisedAt: null,
};

const initialState = {
  tenses: Object.fromEntries(TENSE_IDS.map(id => [id, initialTenseProgress])),
  attempts: [],
  lastTenseId: null,
};

function recordPractice(state, tenseId, time) {
  state.tenses[tenseId].lastPractisedAt = time;
  state.lastTenseId = tenseId;
}

const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    lessonViewed(state, { payload: { tenseId, viewedAt } }) {
      recordPractice(state, tenseId, viewedAt);
    },
    lessonCompleted(state, { payload: tenseId }) {
      state.tenses[tenseId].lessonCompleted = true;
    },
    attemptStarted(state, { payload: { id, tenseId, level, startedAt } }) {
      state.attempts.push({
        id,
        tenseId,
        level,
        score: 0,
        total: QUESTIONS_PER_ATTEMPT,
        startedAt,
        finishedAt: null,
      });
      if (state.attempts.length > MAX_STORED_ATTEMPTS) {
        state.attempts.shift();
      }
      recordPractice(state, tenseId, startedAt);
    },
    attemptFinished(state, { payload: { id, score, finishedAt } }) {
      const attempt = state.attempts.find(candidate => candidate.id === id);
      if (!attempt || attempt.finishedAt !== null) {
        return;
      }
      attempt.score = score;
      attempt.finishedAt = finishedAt;

      const tense = state.tenses[attempt.tenseId];
      const levelIndex = attempt.level - 1;
      tense.bestScore[levelIndex] = Math.max(
        score,
        tense.bestScore[levelIndex] ?? 0,
      );
      tense.attemptCount += 1;
      recordPractice(state, attempt.tenseId, finishedAt);
    },
  },
  extraReducers: builder => builder.addCase(progressReset, () => initialState),
});

export const {
  lessonViewed,
  lessonCompleted,
  attemptStarted,
  attemptFinished,
} = progressSlice.actions;

export default progressSlice.reducer;
