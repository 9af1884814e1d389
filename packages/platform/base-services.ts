import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { localization } from './localization';
import { createRealtimeService } from './realtime';
import type { Services } from './services';
import { sharing } from './sharing';
import { cacheStorage, secureStorage } from './storage';

/** The real services that need no store account or custom native code. */
export function createBaseServices(apiUrl: string): Omit<Services, 'push' | 'billing' | 'widgets'> {
  return {
    apiUrl,
    fetch: (request, options) => fetch(request, options),
    realtime: createRealtimeService(apiUrl),
    connectivity,
    secureStorage,
    cacheStorage,
    localization,
    clipboard,
    sharing,
  };
}
