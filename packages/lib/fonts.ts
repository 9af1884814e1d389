export const FONT_ASSETS = {
  Galmuri11: require('galmuri/dist/Galmuri11.ttf'),
  'Galmuri11-Bold': require('galmuri/dist/Galmuri11-Bold.ttf'),
};

/** The bold face has no kana or kanji, so Japanese uses the regular one. */
export function getPixelFontFamily(language: string): keyof typeof FONT_ASSETS {
  return language === 'ja' ? 'Galmuri11' : 'Galmuri11-Bold';
}
