import { createSelector } from '@reduxjs/toolkit';
import { TENSE_IDS } from '../../config/tenses';
import { getTenseState } from '../../utils/mastery';
import { getNextStep } from '../../utils/nextStep';

const selectProgressByTense = state => state.progress.tenses;

export const selectTenseProgress = (state, tenseId) =>
  state.progress.tenses[tenseId];

export const selectTenseState = (state, tenseId) =>
  getTenseState(selectTenseProgress(state, tenseId));

export const selectMasteredTenseIds = createSelector(
  [selectProgressByTense],
  tenses => TENSE_IDS.filter(id => getTenseState(tenses[id]) === 'mastered'),
);

export const selectNextStep = createSelector(
  [state => state.progress.lastTenseId, selectMasteredTenseIds],
  getNextStep,
);
