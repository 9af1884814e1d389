import { en } from './locales/en';
import { ja } from './locales/ja';
import { ko } from './locales/ko';

/** Korean and Japanese have one plural form, so `_one` keys are left out. */
function listKeys(messages, prefix = '') {
  return Object.entries(messages)
    .flatMap(([key, value]) =>
      typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
    )
    .filter((key) => !key.endsWith('_one'))
    .sort();
}

it.each([
  ['Korean', ko],
  ['Japanese', ja],
])('translates every English key into %s', (_language, messages) => {
  expect(listKeys(messages)).toEqual(listKeys(en));
});
