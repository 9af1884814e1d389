import { Raster, type SpriteSet, trimRaster } from '../lib';

import { BODY_PALETTES, drawBody, drawBodyShadow, drawHand } from './body';
import { FACES } from './faces';
import { HATS } from './hats';
import { OUTFITS } from './outfits';
import { drawHeadwear, SPROUTS } from './sprouts';
import { WEAPONS } from './weapons';

function drawLayerSprites(): SpriteSet {
  const sprites: SpriteSet = { 'slime/shadow': drawBodyShadow() };
  for (const [colorName, palette] of Object.entries(BODY_PALETTES)) {
    sprites[`slime/body-${colorName}`] = drawBody(palette);
    sprites[`slime/hand-${colorName}`] = drawHand(palette);
  }
  for (const [eyesId, face] of Object.entries(FACES)) {
    sprites[`slime/${eyesId}-open`] = face.open;
    sprites[`slime/${eyesId}-blink`] = face.blink;
  }
  for (const [level, sprout] of Object.entries(SPROUTS)) {
    sprites[`slime/sprout-${level}`] = drawHeadwear(sprout);
    for (const [hatId, hat] of Object.entries(HATS)) {
      sprites[`slime/${hatId}-${level}`] = drawHeadwear(sprout, hat);
    }
  }
  for (const [itemId, layer] of Object.entries({ ...OUTFITS, ...WEAPONS })) {
    sprites[`slime/${itemId}`] = layer;
  }
  return sprites;
}

/** Stacks `layers` on the green body and trims the frame. */
function drawOnBody(...layers: Raster[]): Raster {
  const frame = drawBody(BODY_PALETTES.green);
  for (const layer of layers) frame.drawRaster(layer);
  return trimRaster(frame);
}

/** Only a weapon is recognizable alone, so the other items appear on a body. */
function drawItemSprites(): SpriteSet {
  const { default: defaultFace, ...itemFaces } = FACES;
  const sprites: SpriteSet = {};
  for (const [itemId, weapon] of Object.entries(WEAPONS)) {
    sprites[`item/${itemId}`] = trimRaster(weapon);
  }
  for (const [itemId, layer] of Object.entries({ ...HATS, ...OUTFITS })) {
    sprites[`item/${itemId}`] = drawOnBody(layer, defaultFace.open);
  }
  for (const [itemId, face] of Object.entries(itemFaces)) {
    sprites[`item/${itemId}`] = drawOnBody(face.open);
  }
  return sprites;
}

export const slimeSprites: SpriteSet = { ...drawLayerSprites(), ...drawItemSprites() };
