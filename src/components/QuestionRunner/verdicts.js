import { palettes } from '../../config/theme';

export const VERDICTS = {
  correct: { palette: palettes.correct, icon: 'check-circle' },
  incorrect: { palette: palettes.incorrect, icon: 'close-circle' },
};

export function getVerdictName(isCorrect) {
  return isCorrect ? 'correct' : 'incorrect';
}

/** After a check, the correct option and the selected option are marked; others are not. */
export function getOptionVerdictName({ isCorrect, isSelected }) {
  return isCorrect || isSelected ? getVerdictName(isCorrect) : null;
}
