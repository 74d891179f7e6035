import { findAnswerDifference } from './answerDifference';

describe('findAnswerDifference', () => {
  it.each([
    ['play', 'plays', ['play', '', 's', '']],
    ['has eatten', 'has eaten', ['has eat', 't', '', 'en']],
    ['studyed', 'studied', ['stud', 'y', 'i', 'ed']],
    ['goed', 'went', ['', 'goed', 'went', '']],
    ['does i go', 'Do I go', ['do', 'es', '', ' I go']],
  ])('splits "%s" against "%s"', (input, answer, parts) => {
    const [prefix, actual, expected, suffix] = parts;

    expect(findAnswerDifference(input, [answer])).toEqual({
      prefix,
      actual,
      expected,
      suffix,
    });
  });

  it('compares with the most similar accepted answer', () => {
    const answers = ['does not go', "doesn't go"];

    expect(findAnswerDifference('doesnt go', answers).expected).toBe("'");
  });

  it('prefers the first answer when several are equally similar', () => {
    const answers = ['has eaten', "'s eaten"];

    expect(findAnswerDifference('eaten', answers).expected).toBe('has ');
  });
});
