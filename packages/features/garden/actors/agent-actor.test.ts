import { createGarden } from '@/dev/in-memory-server/garden-fixtures';
import { PLOT_HEIGHT, PLOT_WIDTH } from '@/packages/sprites/garden-layout';
import { getSpriteSize } from '@/packages/sprites/sprite';

import { getAnchoredStyle, getSceneLayout, toPoints } from '../scene/geometry';

import { STATUS_ELEVATION, STATUS_SPRITES } from './agent-actor';

const PLOT_SIZE = { width: toPoints(PLOT_WIDTH), height: toPoints(PLOT_HEIGHT) };
/** The cottage, and every variant of every other theme. */
const AREAS = createGarden(258).areas;

function isOverlapping(first, second) {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

describe.each(AREAS)('in area $index ($theme), the status of a resting agent', (area) => {
  const { plots, restPoints } = getSceneLayout(area);
  const [slimePoint, , , ...agentPoints] = restPoints;

  function listAgentsCovering(point, size) {
    return agentPoints.filter(({ x, y }) =>
      Object.values(STATUS_SPRITES).some((name) =>
        isOverlapping(
          getAnchoredStyle({ x, y: y - STATUS_ELEVATION }, getSpriteSize(name)),
          getAnchoredStyle(point, size),
        ),
      ),
    );
  }

  it('does not cover the slime', () => {
    expect(listAgentsCovering(slimePoint, getSpriteSize('slime/shadow'))).toEqual([]);
  });

  it('does not cover a plot', () => {
    expect(plots.flatMap((plot) => listAgentsCovering(plot, PLOT_SIZE))).toEqual([]);
  });
});
