const STAR_THRESHOLDS = [5, 7, 9];

/** `score` is null for a level with no finished attempt. */
export function calculateStars(score) {
  return STAR_THRESHOLDS.filter(threshold => score >= threshold).length;
}
