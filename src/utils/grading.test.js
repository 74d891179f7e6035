import fc from 'fast-check';
import { gradeAnswer, isAnswerCorrect, normalizeAnswer } from './grading';

describe('isAnswerCorrect', () => {
  it.each([
    ['spaces and capitals', ' Has  eaten '],
    ['a full stop', 'has eaten.'],
    ['a Chinese full stop', 'has eaten。'],
    ['a full-width question mark after a space', 'has eaten ？'],
    ['full-width letters', 'ｈａｓ　ｅａｔｅｎ'],
    ['a zero-width space', 'has\u200B eaten'],
    ['a no-break space', 'has\u00A0eaten'],
    ['a trailing newline', 'has eaten\n'],
  ])('accepts %s', (description, input) => {
    expect(isAnswerCorrect(input, ['has eaten'])).toBe(true);
  });

  it.each(['hasn’t', 'hasn‘t', 'hasn＇t', 'hasnʼt', 'hasn`t', 'hasn´t'])(
    'accepts the apostrophe in %s',
    input => {
      expect(isAnswerCorrect(input, ["hasn't"])).toBe(true);
    },
  );

  it('normalizes the accepted answers too', () => {
    expect(isAnswerCorrect("doesn't ben go", ['Doesn’t Ben go'])).toBe(true);
  });

  it('accepts any listed answer', () => {
    expect(isAnswerCorrect("'ll go", ['will go', "'ll go"])).toBe(true);
  });

  it.each([
    ['play', 'plays'],
    ['has eatten', 'has eaten'],
    ['haseaten', 'has eaten'],
    ['hasnt', "hasn't"],
    ['', 'plays'],
  ])('rejects "%s" for "%s"', (input, answer) => {
    expect(isAnswerCorrect(input, [answer])).toBe(false);
  });
});

describe('normalizeAnswer', () => {
  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), text => {
        const normalizedText = normalizeAnswer(text);
        expect(normalizeAnswer(normalizedText)).toBe(normalizedText);
      }),
      { seed: 1 },
    );
  });
});

describe('gradeAnswer', () => {
  const mistake = { kind: 'regularizedIrregular' };
  const question = { answers: ['ate'], mistakes: { eated: mistake } };

  it('finds the mistake for the normalized input', () => {
    expect(gradeAnswer(question, ' Eated.').mistake).toBe(mistake);
  });

  it.each(['eet', 'constructor', '__proto__'])(
    'finds no mistake for the unlisted input %s',
    input => {
      expect(gradeAnswer(question, input).mistake).toBeNull();
    },
  );
});
