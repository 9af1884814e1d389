import { Platform } from 'react-native';

import { createBaseServices } from '@/packages/platform/base-services';
import type { Services } from '@/packages/platform/services';

import { DEV_SERVER_URL } from './dev-server';
import { FakeBilling } from './fakes/fake-billing';
import { FakeNetwork } from './fakes/fake-network';
import { FakePushService } from './fakes/fake-push-service';
import { FakeSharingService } from './fakes/fake-sharing-service';
import { FakeWidgetService } from './fakes/fake-widget-service';
import { InMemoryStorage } from './fakes/in-memory-storage';
import type { InMemoryServer } from './in-memory-server/in-memory-server';

export interface DevServices extends Services {
  connectivity: FakeNetwork;
  push: FakePushService;
  billing: FakeBilling;
  widgets: FakeWidgetService;
}

/** Services that talk to `server` if it is given, and otherwise to the dev server. */
export function createDevServices(server?: InMemoryServer): DevServices {
  const services = createBaseServices(DEV_SERVER_URL);

  if (Platform.OS === 'web') {
    services.secureStorage = services.cacheStorage;
    services.sharing = new FakeSharingService();
  }
  if (server) {
    services.fetch = server.fetch;
    services.realtime = server.realtime;
    services.secureStorage = new InMemoryStorage();
    services.cacheStorage = new InMemoryStorage();
  }

  const network = new FakeNetwork(services.fetch);
  return {
    ...services,
    fetch: network.fetch,
    connectivity: network,
    push: new FakePushService(),
    billing: new FakeBilling({ apiUrl: services.apiUrl, fetch: network.fetch }),
    widgets: new FakeWidgetService(),
  };
}
