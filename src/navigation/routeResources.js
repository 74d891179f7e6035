import { IRREGULAR_VERBS_TENSE_ID } from '../config/constants';

/** Returns what `route` needs access to (see getAccess), or null if it is always open. */
export function getRouteResource({ name, params }) {
  switch (name) {
    case 'Lesson':
    case 'LevelSelect':
      return { tenseId: params.tenseId };
    case 'Exercise':
      return { tenseId: params.tenseId, level: params.level };
    case 'Review':
      return params ? { tenseId: params.tenseId, level: params.level } : null;
    case 'IrregularVerbs':
    case 'VerbTest':
      return { tenseId: IRREGULAR_VERBS_TENSE_ID };
    // Every free tense is a present tense, and a round needs a second time.
    case 'ListeningRound':
      return { tenseId: 'pastSimple' };
    case 'TutorChat':
      return { feature: 'tutor' };
    default:
      return null;
  }
}
