import { type AreaTheme, areaThemeValues } from '@/packages/api/types';
import { AREA_VARIANTS, type AreaVariant } from '@/packages/sprites/garden-layout';

import { Raster, type SpriteSet } from '../../lib';
import { SEASON_PALETTES, type SeasonPalette } from '../seasons';

import { AreaCanvas } from './area-canvas';
import { drawCottageArea } from './cottage';
import { drawLawn } from './lawn';
import { drawOrchardArea } from './orchard';
import { addWoodlandEdges } from './planting';
import { drawPondArea } from './pond';
import { drawTeaHouseArea } from './tea-house';
import { drawWindmillArea } from './windmill';
import { drawGardenEnd, drawWoodland } from './woodland';

const THEME_RENDERERS: Record<AreaTheme, (canvas: AreaCanvas) => void> = {
  cottage: drawCottageArea,
  pond: drawPondArea,
  orchard: drawOrchardArea,
  windmill: drawWindmillArea,
  tea_house: drawTeaHouseArea,
};

const REPEATING_THEMES = areaThemeValues.filter((theme) => theme !== 'cottage');

function drawArea(theme: AreaTheme, variant: AreaVariant, palette: SeasonPalette): Raster {
  const canvas = new AreaCanvas(theme, variant, palette);
  drawLawn(canvas);
  THEME_RENDERERS[theme](canvas);
  addWoodlandEdges(canvas);
  return canvas.flattenLayers();
}

export const areaSprites: SpriteSet = Object.fromEntries(
  Object.entries(SEASON_PALETTES).flatMap(([season, palette]) => [
    [`area/cottage-${season}`, drawArea('cottage', 0, palette)] as const,
    [`area/woodland-${season}`, drawWoodland(palette)] as const,
    [`area/end-${season}`, drawGardenEnd(palette)] as const,
    ...REPEATING_THEMES.flatMap((theme) =>
      AREA_VARIANTS.map(
        (variant) =>
          [`area/${theme}-${variant}-${season}`, drawArea(theme, variant, palette)] as const,
      ),
    ),
  ]),
);
