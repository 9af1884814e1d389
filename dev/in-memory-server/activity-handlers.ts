import type { Handlers, ServerState } from './handler-types';

export function createActivityHandlers(_state: ServerState): Handlers {
  return {};
}
