import { createSlice } from '@reduxjs/toolkit';
import { updateReviewSchedule } from '../utils/reviewSchedule';
import { answerChecked, progressReset } from './actions';

// `items` maps a question ID to { id, tenseId, level, stage, dueDate }.
const initialState = { items: {} };

const reviewSlice = createSlice({
  name: 'review',
  initialState,
  reducers: {
    reviewItemsRemoved(state, { payload: questionIds }) {
      questionIds.forEach(id => delete state.items[id]);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(answerChecked, (state, { payload }) => {
        const { id, tenseId, level } = payload.question;
        const schedule = updateReviewSchedule(
          state.items[id] ?? null,
          payload.isCorrect,
          payload.checkedAt,
        );
        if (schedule) {
          state.items[id] = { id, tenseId, level, ...schedule };
        } else {
          delete state.items[id];
        }
      })
      .addCase(progressReset, () => initialState),
});

export const { reviewItemsRemoved } = reviewSlice.actions;

export default reviewSlice.reducer;
