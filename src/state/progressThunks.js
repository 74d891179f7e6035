import { v4 as createUuid } from 'uuid';
import { LEVELS } from '../config/constants';
import { getBestScore, getTenseState, isLevelUnlocked } from '../utils/mastery';
import { answerChecked } from './actions';
import { flushState } from './persistence';
import { attemptFinished, attemptStarted, lessonViewed } from './progressSlice';
import { selectTenseProgress } from './selectors/progress';

export const viewLesson =
  tenseId =>
  (dispatch, getState, { clock }) =>
    dispatch(lessonViewed({ tenseId, viewedAt: clock.now() }));

/** Returns the attempt to pass to finishAttempt. */
export const startAttempt =
  ({ tenseId, level }) =>
  (dispatch, getState, { clock }) => {
    const attempt = {
      id: createUuid(),
      tenseId,
      level,
      startedAt: clock.now(),
    };
    dispatch(attemptStarted(attempt));
    return attempt;
  };

/** `result` is the return value of gradeAnswer. */
export const recordAnswer =
  (question, result) =>
  (dispatch, getState, { clock }) =>
    dispatch(answerChecked({ question, ...result, checkedAt: clock.now() }));

/** Saves the score at once, and returns what it changed. */
export const finishAttempt =
  ({ id, tenseId, level }, score) =>
  (dispatch, getState, { clock }) => {
    const before = selectTenseProgress(getState(), tenseId);
    dispatch(attemptFinished({ id, score, finishedAt: clock.now() }));
    dispatch(flushState());
    const after = selectTenseProgress(getState(), tenseId);

    const hasBecomeTrue = predicate => !predicate(before) && predicate(after);
    return {
      isNewBest: score > (getBestScore(before, level) ?? 0),
      hasUnlockedNextLevel:
        level < LEVELS.length &&
        hasBecomeTrue(progress => isLevelUnlocked(progress, level + 1)),
      hasMastered: hasBecomeTrue(
        progress => getTenseState(progress) === 'mastered',
      ),
    };
  };
