import { QUESTIONS_PER_ATTEMPT } from '../config/constants';

export function shuffleItems(items, random = Math.random) {
  return items
    .map(item => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Draws up to ten distinct questions from `pool`, each with its options in a new order. */
export function drawQuestions(pool, random = Math.random) {
  return shuffleItems(pool, random)
    .slice(0, QUESTIONS_PER_ATTEMPT)
    .map(question => ({
      ...question,
      options: shuffleItems(question.options, random),
      wordBank: shuffleItems(question.wordBank, random),
    }));
}
