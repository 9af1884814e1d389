/** Stage 0 of every kind: a germinating seed. */
export const SEED_GRID = `
  .....4
  ...992
  .9Y98.
  9Y988.
  99887.
  .877..
`;

/** Stages 1 and 2, shared by the kinds that have the same foliage type. */
export const FOLIAGE_GRIDS = {
  blade: [
    `
    ...4
    4..3
    3.32
    .22.
    `,
    `
    ....4...
    .4..3...
    .3..3..4
    .33.2.33
    ..3.2.32
    4.23232.
    .322221.
    ..1211..
    `,
  ],
  stem: [
    `
    44..43
    332332
    ..21..
    ..21..
    `,
    `
    ..44.43...
    ..33232...
    ....2.....
    443.2..43.
    33322.3332
    .22123221.
    ....21....
    ....21....
    `,
  ],
  bush: [
    `
    ..43..
    4.32.3
    332232
    ..21..
    `,
    `
    ....43....
    ...4332...
    .43.321.3.
    4332214332
    3221433221
    .11332211.
    ...2211...
    `,
  ],
  vine: [
    `
    .43...
    4332.3
    .222.2
    ...22.
    `,
    `
    .......33.
    .443...2.3
    43332..2..
    33221.443.
    .212243332
    ...2.2221.
    `,
  ],
  woody: [
    `
    .43.
    4332
    .7..
    .76.
    `,
    `
    ....443.
    ...43332
    43..721.
    332.7...
    .2776...
    ...76...
    ..8766..
    `,
  ],
  cane: [
    `
    ..4.
    .43.
    .98.
    8877
    `,
    `
    ...4....
    ...43.43
    ...3223.
    43.98...
    .3243...
    ...32...
    ...98...
    ...32...
    ..8877..
    `,
  ],
  succulent: [
    `
    .43.
    4w32
    3321
    `,
    `
    .4432.
    43w321
    4332w1
    w33221
    33w221
    .3221.
    `,
  ],
  fungus: [
    `
    .dc.
    dccb
    .ED.
    `,
    `
    .ddc....
    dwccb...
    cccbb.dc
    .EDC..cb
    .EDC..D.
    `,
  ],
  aquatic: [
    `
    ..uuuuuuuu..
    .uvvv43vvvu.
    .vVvv32vvVv.
    ..vvvvvvvv..
    `,
    `
    .....443....
    ....43332...
    ..uuuu1uuu..
    .u433v2vvvu.
    .v322vvv43v.
    ..vvvVvvvv..
    `,
  ],
  crystal: [
    `
    .e..
    .dc.
    Odbn
    `,
    `
    ...e....
    ..edc...
    ..edb.d.
    .ddcbdc.
    OOdcbcbn
    .oonnnn.
    `,
  ],
} as const;

export type FoliageType = keyof typeof FOLIAGE_GRIDS;
