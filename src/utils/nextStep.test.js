import { TENSE_IDS } from '../config/tenses';
import { getNextStep } from './nextStep';

describe('getNextStep', () => {
  it('starts with the Present Simple', () => {
    expect(getNextStep(null, [])).toEqual({
      kind: 'start',
      tenseId: 'presentSimple',
    });
  });

  it('continues the last tense until it is mastered', () => {
    expect(getNextStep('pastPerfect', ['presentSimple'])).toEqual({
      kind: 'continue',
      tenseId: 'pastPerfect',
    });
  });

  it('suggests the next tense in syllabus order after mastery', () => {
    expect(getNextStep('presentSimple', ['presentSimple'])).toEqual({
      kind: 'next',
      tenseId: 'presentContinuous',
    });
  });

  it('returns null when every tense is mastered', () => {
    expect(getNextStep('presentSimple', TENSE_IDS)).toBeNull();
  });
});
