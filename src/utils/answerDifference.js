import { normalizeAnswer } from './grading';

function countSharedItems(first, second) {
  const mismatchIndex = first.findIndex((item, i) => item !== second[i]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

function splitAtDifference(input, answer) {
  const inputCharacters = Array.from(input);
  const answerCharacters = Array.from(answer);
  const prefixLength = countSharedItems(inputCharacters, answerCharacters);
  const suffixLength = countSharedItems(
    inputCharacters.slice(prefixLength).reverse(),
    answerCharacters.slice(prefixLength).reverse(),
  );
  const sliceMiddle = characters =>
    characters.slice(prefixLength, characters.length - suffixLength).join('');
  return {
    prefix: inputCharacters.slice(0, prefixLength).join(''),
    actual: sliceMiddle(inputCharacters),
    expected: sliceMiddle(answerCharacters),
    suffix: inputCharacters
      .slice(inputCharacters.length - suffixLength)
      .join(''),
  };
}

function getSharedLength({ prefix, suffix }) {
  return prefix.length + suffix.length;
}

// normalizeAnswer lower-cases the pronoun, which must never be displayed as "i".
function formatAnswer(text) {
  return normalizeAnswer(text).replace(/\bi\b/g, 'I');
}

/**
 * Compares `input` with the most similar of `answers`. The input is prefix + actual + suffix,
 * and that answer is prefix + expected + suffix.
 */
export function findAnswerDifference(input, answers) {
  return answers
    .map(answer => splitAtDifference(formatAnswer(input), formatAnswer(answer)))
    .reduce((closest, difference) =>
      getSharedLength(difference) > getSharedLength(closest)
        ? difference
        : closest,
    );
}
