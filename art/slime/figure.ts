import { Raster } from '../lib';

import { BODY_PALETTES, drawBody, drawBodyShadow } from './body';
import { FACES } from './faces';
import { HATS } from './hats';
import { OUTFITS } from './outfits';
import { drawHeadwear, SPROUTS } from './sprouts';

interface Appearance {
  color?: keyof typeof BODY_PALETTES;
  eyes?: keyof typeof FACES;
  sproutLevel?: keyof typeof SPROUTS;
  hat?: keyof typeof HATS;
  outfit?: keyof typeof OUTFITS;
}

/** Flattens a slime's layers, without its shadow, into one frame. The default is the mascot. */
export function drawSlime({
  color = 'green',
  eyes = 'default',
  sproutLevel = 2,
  hat,
  outfit,
}: Appearance = {}): Raster {
  const slime = drawBody(BODY_PALETTES[color]);
  if (outfit) slime.drawRaster(OUTFITS[outfit]);
  return slime
    .drawRaster(FACES[eyes].open)
    .drawRaster(drawHeadwear(SPROUTS[sproutLevel], hat && HATS[hat]));
}

export function drawShadowedSlime(appearance?: Appearance): Raster {
  return drawBodyShadow().drawRaster(drawSlime(appearance));
}
