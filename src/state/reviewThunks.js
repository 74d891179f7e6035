import { QUESTIONS_PER_ATTEMPT } from '../config/constants';
import { TENSE_IDS } from '../config/tenses';
import { getLocalDate } from '../utils/calendar';
import { isLevelUnlocked } from '../utils/mastery';
import { drawQuestions, shuffleItems } from '../utils/questionSelection';
import { loadPack } from './packThunks';
import { reviewItemsRemoved } from './reviewSlice';
import { selectIsLocked } from './selectors/access';
import { selectPackContent } from './selectors/packs';
import { selectTenseProgress, selectTenseState } from './selectors/progress';
import { selectDueReviewItems } from './selectors/review';

const loadQuestions = tenseIds => async dispatch => {
  const packs = await Promise.all(
    [...new Set(tenseIds)].map(tenseId => dispatch(loadPack(tenseId))),
  );
  return packs.flatMap(pack => pack?.questions ?? []);
};

/** Resolves to the longest-overdue questions, and drops items that a pack update removed. */
const loadDueQuestions =
  () =>
  async (dispatch, getState, { clock }) => {
    const items = selectDueReviewItems(getState(), getLocalDate(clock.now()));
    const questions = await dispatch(
      loadQuestions(items.map(item => item.tenseId)),
    );
    const questionsById = new Map(questions.map(item => [item.id, item]));
    const obsoleteItems = items.filter(
      ({ id, tenseId }) =>
        selectPackContent(getState(), tenseId) && !questionsById.has(id),
    );
    dispatch(reviewItemsRemoved(obsoleteItems.map(item => item.id)));

    return shuffleItems(items)
      .filter(item => questionsById.has(item.id))
      .sort((first, second) => first.dueDate.localeCompare(second.dueDate))
      .slice(0, QUESTIONS_PER_ATTEMPT)
      .map(item => questionsById.get(item.id));
  };

const loadStudiedQuestions = () => async (dispatch, getState) => {
  const studiedTenseIds = TENSE_IDS.filter(
    tenseId => selectTenseState(getState(), tenseId) !== 'notStarted',
  );
  const questions = await dispatch(loadQuestions(studiedTenseIds));
  const state = getState();
  return questions.filter(
    ({ tenseId, level }) =>
      isLevelUnlocked(selectTenseProgress(state, tenseId), level) &&
      !selectIsLocked(state, { tenseId, level }),
  );
};

/** Resolves to { kind, questions }: the due questions, or else a mix of studied tenses. */
export const loadReviewRound = () => async dispatch => {
  const dueQuestions = await dispatch(loadDueQuestions());
  if (dueQuestions.length > 0) {
    return { kind: 'due', questions: drawQuestions(dueQuestions) };
  }
  const studiedQuestions = await dispatch(loadStudiedQuestions());
  return { kind: 'mixed', questions: drawQuestions(studiedQuestions) };
};

/** Resolves to a round of the questions just missed in an attempt at `tenseId`. */
export const loadMistakeRound = (tenseId, questionIds) => async dispatch => {
  const questions = await dispatch(loadQuestions([tenseId]));
  const missedQuestions = questions.filter(({ id }) =>
    questionIds.includes(id),
  );
  return { kind: 'mistakes', questions: drawQuestions(missedQuestions) };
};
