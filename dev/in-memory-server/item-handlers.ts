import { HttpError, type Handlers, type ServerState } from './handler-types';
import { createItems } from './item-fixtures';

export function createItemHandlers(state: ServerState): Handlers {
  return {
    'GET /items': () => ({ items: createItems(state) }),
    'POST /items/seen': () => {},
    'PATCH /items/{itemId}': ({ params, body }) => {
      const item = createItems(state).find(({ id }) => id === params.itemId);
      if (!item) throw new HttpError(404, 'not_found');
      state.user.slime = { ...state.user.slime, [item.type]: body.equipped ? item.id : undefined };
      return state.user.slime;
    },
  };
}
