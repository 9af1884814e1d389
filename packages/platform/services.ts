import { createContext } from 'react';

import { useRequiredContext } from '@/packages/lib/use-required-context';

import type { Billing } from './billing/billing';
import type { ClipboardService } from './clipboard';
import type { ConnectivityService } from './connectivity';
import type { LocalizationService } from './localization';
import type { PushService } from './push/push-service';
import type { RealtimeService } from './realtime';
import type { SharingService } from './sharing';
import type { KeyValueStorage } from './storage';
import type { WidgetService } from './widgets/widget-service';

/** Everything that touches the phone or the network. The entry point hands it to `<App>`. */
export interface Services {
  apiUrl: string;
  fetch: (request: Request, options: { signal: AbortSignal }) => Promise<Response>;
  realtime: RealtimeService;
  connectivity: ConnectivityService;
  secureStorage: KeyValueStorage;
  cacheStorage: KeyValueStorage;
  localization: LocalizationService;
  clipboard: ClipboardService;
  sharing: SharingService;
  push: PushService;
  billing: Billing;
  widgets: WidgetService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
