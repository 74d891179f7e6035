import { getTense, TENSES } from '../config/tenses';
import { shuffleItems } from './questionSelection';

const ROUND_LENGTH = 6;
const MIN_TIME_COUNT = 2;

// A perfect tense involves two times, so "when does it happen?" has no single answer for it.
export const LISTENING_TENSE_IDS = TENSES.filter(({ familyId }) =>
  ['simple', 'continuous'].includes(familyId),
).map(tense => tense.id);

/** A round needs tenses of different times, or every answer would be the same. */
export function canCreateListeningRound(tenseIds) {
  const times = new Set(tenseIds.map(tenseId => getTense(tenseId).time));
  return times.size >= MIN_TIME_COUNT;
}

/** Draws statements from the scenes of `packs`, each with its tense ID and time. */
export function createListeningRound(packs, random = Math.random) {
  const statements = packs.flatMap(({ tenseId, scenes }) =>
    scenes
      .filter(scene => scene.form === 'statement')
      .map(scene => ({ ...scene, tenseId, time: getTense(tenseId).time })),
  );
  return shuffleItems(statements, random).slice(0, ROUND_LENGTH);
}
