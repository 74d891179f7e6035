import { SYLLABUS_ORDER } from '../config/tenses';

/**
 * Chooses the tense for Home's Continue card: the last one studied until it is mastered, then
 * the first unmastered tense of the syllabus. Returns null when every tense is mastered.
 */
export function getNextStep(lastTenseId, masteredTenseIds) {
  const isUnmastered = tenseId => !masteredTenseIds.includes(tenseId);
  if (lastTenseId === null) {
    return { kind: 'start', tenseId: SYLLABUS_ORDER[0] };
  }
  if (isUnmastered(lastTenseId)) {
    return { kind: 'continue', tenseId: lastTenseId };
  }
  const tenseId = SYLLABUS_ORDER.find(isUnmastered);
  return tenseId ? { kind: 'next', tenseId } : null;
}
