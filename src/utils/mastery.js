import { LEVELS, MASTERY_SCORE, UNLOCK_SCORE } from '../config/constants';

export function getBestScore(tenseProgress, level) {
  return tenseProgress.bestScore[level - 1];
}

export function isLevelUnlocked(tenseProgress, level) {
  return level === 1 || getBestScore(tenseProgress, level - 1) >= UNLOCK_SCORE;
}

export function hasMasteryScore(tenseProgress) {
  return getBestScore(tenseProgress, LEVELS.length) >= MASTERY_SCORE;
}

export function getTenseState(tenseProgress) {
  if (tenseProgress.lessonCompleted && hasMasteryScore(tenseProgress)) {
    return 'mastered';
  }
  return tenseProgress.lastPractisedAt === null ? 'notStarted' : 'practising';
}
