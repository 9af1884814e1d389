import type { SpriteSet } from '../lib';

import { agentSprites } from './actors/agents';
import { equipmentSprites } from './actors/equipment';
import { gardenerSprites } from './actors/gardeners';
import { areaSprites } from './areas';
import { bedSprites } from './areas/beds';
import { creatureSprites } from './creatures';
import { decorSprites } from './decor';
import { decorAnimationSprites } from './decor/animations';
import { effectSprites } from './effects';
import { lightSprites } from './lights';
import { mountainSprites } from './mountains';
import { particleSprites } from './particles';
import { plantSprites } from './plants';
import { starSprites } from './stars';
import { weatherIconSprites } from './weather-icons';
import { wildCoverSprites } from './wild-cover';

export const gardenSprites: SpriteSet = {
  ...agentSprites,
  ...areaSprites,
  ...bedSprites,
  ...creatureSprites,
  ...decorAnimationSprites,
  ...decorSprites,
  ...effectSprites,
  ...equipmentSprites,
  ...gardenerSprites,
  ...lightSprites,
  ...mountainSprites,
  ...particleSprites,
  ...plantSprites,
  ...starSprites,
  ...weatherIconSprites,
  ...wildCoverSprites,
};
