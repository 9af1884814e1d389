import { getCountryName, searchCountries } from './countries';

it.each([
  ['case', 'jAPAN', 'en', 'JP'],
  ['a missing accent', 'turkiye', 'en', 'TR'],
  ['an added accent', 'Perú', 'en', 'PE'],
  ['a curly apostrophe', 'côte d’ivoire', 'en', 'CI'],
  ['spaces', ' newzealand ', 'en', 'NZ'],
  ['full-width letters', 'Ｃａｎａｄａ', 'ja', 'CA'],
  ['half-width katakana', 'ﾄﾞｲﾂ', 'ja', 'DE'],
  ['hiragana', 'どいつ', 'ja', 'DE'],
  ['an unfinished Hangul syllable', '대한미', 'ko', 'KR'],
  ['an English name in Korean', 'germany', 'ko', 'DE'],
  ['a common name', '한국', 'ko', 'KR'],
  ['an ISO name that is not displayed', '大韓民国', 'ja', 'KR'],
])('finds a country despite %s', (_variation, searchText, locale, expectedCode) => {
  expect(searchCountries(searchText, locale).map(({ code }) => code)).toEqual([expectedCode]);
});

it('ranks a name that starts with the text above one that contains it', () => {
  expect(searchCountries('oman', 'en').map(({ name }) => name)).toEqual(['Oman', 'Romania']);
});

it('lists every country for an empty search', () => {
  expect(searchCountries('', 'en')).toHaveLength(250);
});

it("sorts by the name in the user's language", () => {
  expect(searchCountries('', 'ko')[0]).toEqual({ code: 'GH', name: '가나' });
});

it.each([
  ['en', 'Taiwan'],
  ['ko', '대만'],
  ['ja', '台湾'],
])('displays the common name in %s', (locale, expectedName) => {
  expect(getCountryName('TW', locale)).toBe(expectedName);
});

it('displays an unknown code as it is', () => {
  expect(getCountryName('ZZ', 'en')).toBe('ZZ');
});
