// The learners know their times tables, so one factor has two digits.
const MULTIPLICANDS = [12, 13, 14, 15, 16, 17, 18, 19];
const MULTIPLIERS = [6, 7, 8, 9];

export const MAX_ANSWER_LENGTH = 3;

const QUESTIONS = MULTIPLICANDS.flatMap(multiplicand =>
  MULTIPLIERS.map(multiplier => ({
    multiplicand,
    multiplier,
    product: multiplicand * multiplier,
  })),
);

/** Returns a random question whose product differs from that of `previousQuestion`. */
export function drawGateQuestion(previousQuestion) {
  const candidates = QUESTIONS.filter(
    question => question.product !== previousQuestion?.product,
  );
  return candidates[Math.floor(Math.random() * candidates.length)];
}
