import en from './en';
import zhHant from './zh-Hant';
import { createI18n } from '.';

function listEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

const listKeys = resource =>
  listEntries(resource)
    .map(([key]) => key)
    .sort();

const listPlaceholders = resource =>
  Object.fromEntries(
    listEntries(resource).map(([key, text]) => [
      key,
      new Set(text.match(/{{\w+}}/g)),
    ]),
  );

describe('translations', () => {
  it('have the same keys in both languages', () => {
    expect(listKeys(zhHant)).toEqual(listKeys(en));
  });

  it('have the same placeholders in both languages', () => {
    expect(listPlaceholders(zhHant)).toEqual(listPlaceholders(en));
  });

  it.each([
    ['en', 1, '1 tricky question is back.'],
    ['en', 2, '2 tricky questions are back.'],
    ['zh-Hant', 1, '有 1 條答錯過的題目等着你。'],
  ])(
    'pluralize in %s for a count of %i without Intl.PluralRules',
    (language, count, expected) => {
      expect(createI18n(language).t('review.due.message', { count })).toBe(
        expected,
      );
    },
  );
});
