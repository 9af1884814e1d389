// Hermes lacks these, so tests must not have them either.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'ListFormat',
  'Locale',
  'Segmenter',
]) {
  delete Intl[name];
}
