import { appIcons } from './app-icons';
import { drawSpringBackdrop } from './landscape/backdrop';
import { type ImageSet, Raster } from './lib';
import { drawShadowedSlime } from './slime/figure';
import { allSprites } from './sprites';

const SLIME_BOTTOM_Y = 57;

/** At 10 image pixels per art pixel, this is the 1200 x 630 of an Open Graph link preview. */
function drawInviteBanner(): Raster {
  const slimes = [
    drawShadowedSlime({ color: 'blue', hat: 'hat_headphones', sproutLevel: 3 }),
    drawShadowedSlime({ eyes: 'eyes_happy', sproutLevel: 5 }),
    drawShadowedSlime({
      color: 'orange',
      eyes: 'eyes_wink',
      hat: 'hat_wizard',
      outfit: 'outfit_bow_tie',
    }),
  ];
  const banner = drawSpringBackdrop(120, 63, 40)
    .drawRaster(allSprites['landscape/cloud-large-day'], 32, 5)
    .drawRaster(allSprites['landscape/cloud-small-day'], 76, 8)
    .drawAnchored(allSprites['landscape/grove-left-spring-day'], 12, 45)
    .drawAnchored(allSprites['landscape/grove-right-spring-day'], 108, 45)
    .drawAnchored(allSprites['glyph/heart'], 60, 26);
  slimes.forEach((slime, index) => banner.drawAnchored(slime, 33 + index * 27, SLIME_BOTTOM_Y));
  return banner;
}

/** The pictures on the server's public pages. */
export const webImages: ImageSet = {
  logo: { raster: appIcons.icon.raster, scale: 3 },
  invite: { raster: drawInviteBanner(), scale: 10 },
};
