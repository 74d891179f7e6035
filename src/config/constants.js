export const LEVELS = [1, 2, 3];
export const QUESTIONS_PER_ATTEMPT = 10;
export const UNLOCK_SCORE = 7;
export const MASTERY_SCORE = 8;
export const MAX_STARS = 3;
export const BLANK_MARKER = '___';
export const SLOW_SPEECH_SPEED = 0.7;
export const IRREGULAR_VERBS_TENSE_ID = 'pastSimple';

export const ENGLISH = 'en';
export const CHINESE = 'zh-Hant';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const TRIAL_DAYS = 10;
export const OFFLINE_WINDOW_DAYS = 7;
