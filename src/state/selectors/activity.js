import { createSelector } from '@reduxjs/toolkit';
import { listWeakTenses, summarizeWeek } from '../../utils/insights';

export const selectHasActivity = state => state.activity.days.length > 0;

export const selectWeekSummary = createSelector(
  [state => state.activity.days, (state, today) => today],
  summarizeWeek,
);

export const selectWeakTenses = createSelector(
  [state => state.activity.recentResults],
  listWeakTenses,
);
