import type { Handlers, ServerState } from './handler-types';

export function createSocialHandlers(_state: ServerState): Handlers {
  return {};
}
