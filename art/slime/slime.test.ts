import { FACES } from './faces';
import { HATS } from './hats';
import { OUTFITS } from './outfits';
import { drawHeadwear, drawSproutLayer, SPROUTS } from './sprouts';
import { WEAPONS } from './weapons';

function listCoveredPixels(layer, coveringLayer) {
  return layer.listPixels().filter(({ x, y }) => coveringLayer.getPixel(x, y));
}

function countVisiblePixels(layer, composite) {
  return layer.listPixels().filter(({ x, y, color }) => composite.getPixel(x, y) === color).length;
}

describe.each(Object.entries(HATS))('on %s', (_hatId, hat) => {
  const sprouts = Object.values(SPROUTS);
  const sproutLayers = sprouts.map((sprout) => drawSproutLayer(sprout, hat));

  it('every pixel of every sprout is visible', () => {
    const visibleCounts = sprouts.map((sprout) =>
      countVisiblePixels(drawSproutLayer(sprout, hat), drawHeadwear(sprout, hat)),
    );

    expect(visibleCounts).toEqual(sprouts.map((sprout) => sprout.listPixels().length));
  });

  it('no weapon covers a sprout', () => {
    const coveredPixels = Object.values(WEAPONS).flatMap((weapon) =>
      sproutLayers.flatMap((sproutLayer) => listCoveredPixels(sproutLayer, weapon)),
    );

    expect(coveredPixels).toEqual([]);
  });
});

it.each(Object.entries({ ...HATS, ...OUTFITS, ...WEAPONS }))(
  '%s stays clear of the eyes and mouth',
  (_itemId, layer) => {
    expect(listCoveredPixels(FACES.default.open, layer)).toEqual([]);
  },
);

it("overlaps a hat with only the last row of the sprout's stem", () => {
  const sproutLayer = drawSproutLayer(SPROUTS[2], HATS.hat_straw);

  const coveredRows = listCoveredPixels(HATS.hat_straw, sproutLayer).map(({ y }) => y);

  expect(new Set(coveredRows).size).toBe(1);
});
