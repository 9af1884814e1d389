import type { SpriteSet } from './lib';
import { drawGrid, RAMPS } from './palette';

export const glyphSprites: SpriteSet = {
  'glyph/flame': drawGrid(
    `
    ....a....
    ...aca...
    ...acba..
    .a.acca..
    acacdcba.
    accddccba
    acddedcba
    acdeYedba
    .acdYdba.
    ..aaaaa..
    `,
    RAMPS.maple,
  ),
  'glyph/bolt': drawGrid(`
    ....ZZZZ.
    ...ZYYyZ.
    ..ZYyyZ..
    .ZYyyZZZ.
    ZYyyyyygZ
    .ZZZyygZ.
    ..ZyygZ..
    .ZygZZ...
    .ZgZ.....
    .ZZ......
    `),
  'glyph/heart': drawGrid(
    `
    .aaa.aaa.
    adecaccba
    adccccbba
    acccccbba
    .acccbba.
    ..acbba..
    ...aba...
    ....a....
    `,
    RAMPS.red,
  ),
  'glyph/star': drawGrid(`
    ....Z....
    ...ZYZ...
    ZZZYYyZZZ
    ZYYYyyygZ
    .ZyyyygZ.
    ..ZyyyZ..
    .ZyygggZ.
    .ZgZZZgZ.
    .ZZ...ZZ.
    `),
  'glyph/lock': drawGrid(`
    ..mmmmm..
    .mNOOoom.
    .mOmmmom.
    .mOm.mom.
    ZZZZZZZZZ
    ZYYyyyygZ
    ZyyyZyygZ
    ZyyyZyggZ
    ZggggggzZ
    .ZZZZZZZ.
    `),
  'glyph/seed': drawGrid(`
    .....000.
    ....0430.
    ...5020..
    ..59950..
    .5999875.
    599888765
    598887765
    588877665
    .5776665.
    ..55555..
    `),
  'glyph/commit': drawGrid(
    `
    ...aaaaa...
    ..adeddca..
    aaadaaacaaa
    ddcda.acbcb
    aaacaaabaaa
    ..accbbba..
    ...aaaaa...
    `,
    RAMPS.orange,
  ),
  'glyph/check': drawGrid(
    `
    .......aa.
    ......adca
    .aa..adcba
    adcaadcba.
    abcddcba..
    .abccba...
    ..abba....
    ...aa.....
    `,
    RAMPS.green,
  ),
  'glyph/file': drawGrid(`
    mmmmmm..
    mwwwwOm.
    mwwwwOOm
    mwuuwwNm
    mwwwwwNm
    mwvvvvNm
    mwwwwwNm
    mwvvvwNm
    mNNNNNOm
    mmmmmmmm
    `),
  'glyph/clock': drawGrid(
    `
    ..aaaaa..
    .adddcca.
    adwwkwwba
    adwwkwwba
    adwwkkwba
    acwwwwwba
    acwwwwNba
    .abbbbba.
    ..aaaaa..
    `,
    RAMPS.blue,
  ),
  'glyph/trophy': drawGrid(`
    ..ZZZZZZZ..
    ZZZYYyygZZZ
    Z.ZYyyygZ.Z
    Z.ZYyyygZ.Z
    .ZZyyyggZZ.
    ...ZyggZ...
    ....ZgZ....
    ...ZyggZ...
    ..5888775..
    ..5555555..
    `),
  'glyph/crown': drawGrid(
    `
    .Z...Z...Z.
    ZYZ.ZYZ.ZyZ
    ZYyZYyyZygZ
    ZYyyyyyyygZ
    ZyvyycyyvgZ
    ZyyyybyyggZ
    ZggggggggzZ
    .ZZZZZZZZZ.
    `,
    RAMPS.red,
  ),
  'glyph/bell': drawGrid(`
    ....Z....
    ..ZZyZZ..
    .ZYYyygZ.
    .ZYyyygZ.
    .ZYyyygZ.
    .ZyyyygZ.
    ZYyyyyggZ
    ZZZZZZZZZ
    ...ZgZ...
    ....Z....
    `),
  'glyph/computer': drawGrid(`
    .mmmmmmmmmm.
    .mkkkkkkkkm.
    .mk3kkkkkkm.
    .mkk3kkkkkm.
    .mk3kwwkkkm.
    .mkkkkkkkkm.
    mmmmmmmmmmmm
    mNNNOooOOOom
    .mmmmmmmmmm.
    `),
};
