import { buildSamplePack } from '../../dev/samplePack';
import {
  canCreateListeningRound,
  createListeningRound,
} from './listeningRound';

describe('canCreateListeningRound', () => {
  it.each([
    [[], false],
    [['presentSimple', 'presentContinuous'], false],
    [['presentSimple', 'pastContinuous'], true],
  ])('for %j is %s', (tenseIds, expected) => {
    expect(canCreateListeningRound(tenseIds)).toBe(expected);
  });
});

describe('createListeningRound', () => {
  const packs = ['pastSimple', 'futureSimple'].map(id => buildSamplePack(id));

  it('draws six statements', () => {
    const forms = createListeningRound(packs).map(sentence => sentence.form);

    expect(forms).toEqual(Array(6).fill('statement'));
  });

  it('labels each sentence with the time of its tense', () => {
    const sentence = createListeningRound(packs).find(({ text }) =>
      text.includes('will'),
    );

    expect(sentence.time).toBe('future');
  });
});
