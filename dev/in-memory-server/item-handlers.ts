import type { Handlers, ServerState } from './handler-types';

export function createItemHandlers(_state: ServerState): Handlers {
  return {};
}
