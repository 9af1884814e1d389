import type { Handlers, ServerState } from './handler-types';

export function createBillingHandlers(_state: ServerState): Handlers {
  return {};
}
