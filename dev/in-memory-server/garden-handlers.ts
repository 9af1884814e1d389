import type { Garden, Plot } from '@/packages/api/types';
import { getPlantKind, hasItemType } from '@/packages/sprites/item-ids';

import { createEmptyGarden, createGarden, createPlot, createTickResult } from './garden-fixtures';
import type { Handlers, ServerState } from './handler-types';

export function createHandlersForGarden(garden: Garden): Handlers {
  function replacePlot(plotId: number, content?: Partial<Plot>): Garden {
    garden.plots[plotId] = createPlot(plotId, content);
    return garden;
  }

  return {
    'GET /garden': () => garden,
    'PATCH /garden': ({ body }) => Object.assign(garden, body),
    'POST /garden/tick': () => createTickResult(garden),
    'PUT /garden/plots/{plotId}/item': ({ params, body: { itemId, fromPlotId } }) => {
      if (fromPlotId !== undefined) replacePlot(fromPlotId);
      const content = hasItemType(itemId, 'seed')
        ? { plantKind: getPlantKind(itemId) }
        : { decorItemId: itemId };
      return replacePlot(Number(params.plotId), content);
    },
    'DELETE /garden/plots/{plotId}/item': ({ params }) => replacePlot(Number(params.plotId)),
  };
}

export function createGardenHandlers({ isEmpty }: ServerState): Handlers {
  return createHandlersForGarden(
    isEmpty ? createEmptyGarden() : createGarden(18, { sproutLevel: 3, nextSproutPlantCount: 40 }),
  );
}
