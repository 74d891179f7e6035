const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const APOSTROPHE_VARIANTS = /[`´ʹʻʼˈ‘’‛′‵]/g;
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\uFE0E|\uFE0F/g;
const END_PUNCTUATION = /[ .,!?;:。｡、…]+$/;

// Characters are mapped explicitly because String.prototype.normalize is unreliable on Hermes.
export function normalizeAnswer(text) {
  return text
    .replace(FULL_WIDTH_CHARACTERS, character =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(APOSTROPHE_VARIANTS, "'")
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .replace(END_PUNCTUATION, '')
    .trim()
    .toLowerCase();
}

export function isAnswerCorrect(input, answers) {
  return answers.map(normalizeAnswer).includes(normalizeAnswer(input));
}

/** Returns the verdict for `input`, with the pack's description of the mistake if it has one. */
export function gradeAnswer(question, input) {
  const normalizedInput = normalizeAnswer(input);
  const [, mistake = null] =
    Object.entries(question.mistakes).find(
      ([wrongAnswer]) => wrongAnswer === normalizedInput,
    ) ?? [];
  return {
    input,
    isCorrect: isAnswerCorrect(input, question.answers),
    mistake,
  };
}

export function countCorrectResults(results) {
  return results.filter(result => result.isCorrect).length;
}
