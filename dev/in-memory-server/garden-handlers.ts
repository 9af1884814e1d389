import type { Handlers, ServerState } from './handler-types';

export function createGardenHandlers(_state: ServerState): Handlers {
  return {};
}
