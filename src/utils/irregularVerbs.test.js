import { isAnswerCorrect } from './grading';
import { createVerbQuestions, searchVerbs } from './irregularVerbs';

const createVerb = (base, past, pastParticiple, meaningZh) => ({
  base,
  past: past.split('/'),
  pastParticiple: pastParticiple.split('/'),
  meaningZh,
});

const BE = createVerb('be', 'was/were', 'been', '是');
const EAT = createVerb('eat', 'ate', 'eaten', '吃');
const VERBS = [createVerb('beat', 'beat', 'beaten', '打敗'), BE, EAT];

describe('searchVerbs', () => {
  it.each(['eat', 'ate', 'eaten', ' ATE ', 'ａｔｅ', 'to eat', 'ea', '吃'])(
    'finds "eat" by "%s"',
    query => {
      expect(searchVerbs(VERBS, query)).toEqual([EAT]);
    },
  );

  it('lists an exact match first', () => {
    expect(searchVerbs(VERBS, 'be').map(verb => verb.base)).toEqual([
      'be',
      'beat',
    ]);
  });

  it('lists every verb for an empty query', () => {
    expect(searchVerbs(VERBS, '')).toEqual(VERBS);
  });
});

describe('createVerbQuestions', () => {
  it.each([
    [0, 'eat, ___, eaten'],
    [0.9, 'eat, ate, ___'],
  ])('blanks one form when random() is %d', (value, prompt) => {
    expect(createVerbQuestions([EAT], () => value)[0].prompt).toBe(prompt);
  });

  it.each(['was', 'were', 'was/were', 'was / were'])(
    'accepts "%s" as the past form of "be"',
    input => {
      const [{ answers }] = createVerbQuestions([BE], () => 0);

      expect(isAnswerCorrect(input, answers)).toBe(true);
    },
  );
});
