import { localeValues } from '@/packages/api/types';

import { i18n } from '.';

/** Returns `[key, text]` pairs. Of a plural's forms, only `_other` exists in every language. */
function flattenMessages(messages, prefix = '') {
  return Object.entries(messages)
    .filter(([key]) => !/_(zero|one|two|few|many)$/.test(key))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : flattenMessages(value, `${prefix}${key}.`),
    );
}

function getMessages(locale) {
  return Object.fromEntries(flattenMessages(i18n.getResourceBundle(locale, 'translation')));
}

/** Lists each placeholder as `<key>: <name>`. */
function listPlaceholders(locale) {
  return Object.entries(getMessages(locale)).flatMap(([key, text]) =>
    [...text.matchAll(/{{(\w+)/g)].map(([, name]) => `${key}: ${name}`),
  );
}

describe.each(localeValues.filter((locale) => locale !== 'en'))('the %s translation', (locale) => {
  it('has the keys of the English text', () => {
    expect(Object.keys(getMessages(locale)).sort()).toEqual(Object.keys(getMessages('en')).sort());
  });

  it('has the placeholders of the English text', () => {
    expect(new Set(listPlaceholders(locale))).toEqual(new Set(listPlaceholders('en')));
  });
});
