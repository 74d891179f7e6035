import { palettes } from './theme';

export const TIMES = ['past', 'present', 'future'];

export const SENTENCE_FORMS = ['statement', 'negative', 'question'];

export const FAMILY_PALETTES = {
  simple: palettes.blue,
  continuous: palettes.teal,
  perfect: palettes.orange,
  perfectContinuous: palettes.purple,
};

export const FAMILY_IDS = Object.keys(FAMILY_PALETTES);

// prettier-ignore
const TENSE_ROWS = [
  ['presentSimple', 'simple', 'present', 'soccer-ball', 'I play football.'],
  ['pastSimple', 'simple', 'past', 'bicycle', 'I rode my bike.'],
  ['futureSimple', 'simple', 'future', 'cloud-with-rain', 'It will rain.'],
  ['presentContinuous', 'continuous', 'present', 'artist-palette', 'I am painting.'],
  ['pastContinuous', 'continuous', 'past', 'television', 'I was watching TV.'],
  ['futureContinuous', 'continuous', 'future', 'airplane', 'I will be flying.'],
  ['presentPerfect', 'perfect', 'present', 'sandwich', 'I have eaten.'],
  ['pastPerfect', 'perfect', 'past', 'bus', 'The bus had left.'],
  ['futurePerfect', 'perfect', 'future', 'birthday-cake', 'I will have made a cake.'],
  ['presentPerfectContinuous', 'perfectContinuous', 'present', 'open-book', 'I have been reading.'],
  ['pastPerfectContinuous', 'perfectContinuous', 'past', 'person-swimming', 'I had been swimming.'],
  ['futurePerfectContinuous', 'perfectContinuous', 'future', 'musical-keyboard', 'I will have been playing.'],
];

export const TENSES = TENSE_ROWS.map(
  ([id, familyId, time, illustration, example]) => ({
    id,
    familyId,
    time,
    illustration,
    example,
    palette: FAMILY_PALETTES[familyId],
  }),
);

export const TENSE_IDS = TENSES.map(tense => tense.id);

/** The order in which Hong Kong schools teach the tenses. */
export const SYLLABUS_ORDER = [
  'presentSimple',
  'presentContinuous',
  'pastSimple',
  'futureSimple',
  'pastContinuous',
  'presentPerfect',
  'presentPerfectContinuous',
  'pastPerfect',
  'futureContinuous',
  'futurePerfect',
  'pastPerfectContinuous',
  'futurePerfectContinuous',
];

export function getTense(tenseId) {
  return TENSES.find(tense => tense.id === tenseId);
}

export function getFamilyTenses(familyId) {
  return TENSES.filter(tense => tense.familyId === familyId);
}

export const SCENE_ILLUSTRATIONS = {
  football: 'soccer-ball',
  eating: 'carrot',
  painting: 'artist-palette',
  riding: 'bicycle',
};

export const TIME_ICONS = {
  past: 'rewind',
  present: 'clock-outline',
  future: 'fast-forward',
};
