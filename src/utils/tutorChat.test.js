import {
  listSuggestions,
  parseQuestion,
  parseReply,
  removeReplyMarkup,
} from './tutorChat';

describe('parseQuestion', () => {
  it.each([
    ['300 letters', 'a'.repeat(300), true],
    ['301 letters', 'a'.repeat(301), false],
    ['300 supplementary characters', '𨋢'.repeat(300), true],
    ['300 letters between spaces', ` ${'a'.repeat(300)}\n`, true],
    ['whitespace', ' \n\u3000', false],
  ])('validates %s', (description, input, isValid) => {
    expect(parseQuestion(input).isValid).toBe(isValid);
  });

  it('drops NUL and unpaired surrogates, and keeps surrogate pairs', () => {
    expect(parseQuestion('go\0 \uD83D😀').text).toBe('go 😀');
  });
});

describe('reply markup', () => {
  const reply = 'Use **has**.\n\n> She **has** a cat.';

  it('marks example lines and drops empty lines', () => {
    expect(parseReply(reply)).toEqual([
      { text: 'Use **has**.', isExample: false },
      { text: 'She **has** a cat.', isExample: true },
    ]);
  });

  it('is removed for screen readers', () => {
    expect(removeReplyMarkup(reply)).toBe('Use has.\nShe has a cat.');
  });
});

describe('listSuggestions', () => {
  const starters = ['A?', 'B?', 'C?', 'D?', 'E?'];
  const createExchange = followUps => [
    { text: 'A?', lang: 'en' },
    { text: 'Answer.', lang: 'en', followUps },
  ];

  it('lists every starter in an empty conversation', () => {
    expect(listSuggestions([], starters, 'en')).toEqual(starters);
  });

  it('lists the follow-ups of the last reply', () => {
    expect(listSuggestions(createExchange(['F?']), starters, 'en')).toEqual([
      'F?',
    ]);
  });

  it('lists three unasked starters after a reply without follow-ups', () => {
    expect(listSuggestions(createExchange([]), starters, 'en')).toEqual([
      'B?',
      'C?',
      'D?',
    ]);
  });

  it('ignores follow-ups in another language', () => {
    expect(
      listSuggestions(createExchange(['F?']), starters, 'zh-Hant'),
    ).not.toContain('F?');
  });
});
