import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';

import { App } from '@/app/app';
import { MainStack } from '@/app/navigation/main-stack';
import { AppProviders } from '@/app/providers/app-providers';
import { writeAuthSession } from '@/packages/api/auth-session-store';
import type { User } from '@/packages/api/types';
import { SignedInBoundary } from '@/packages/features/auth/signed-in-boundary';

import { FakeBilling } from '../fakes/fake-billing';
import { FakeNetwork } from '../fakes/fake-network';
import { FakePushService } from '../fakes/fake-push-service';
import { FakeSharingService } from '../fakes/fake-sharing-service';
import { FakeWidgetService } from '../fakes/fake-widget-service';
import { InMemoryStorage } from '../fakes/in-memory-storage';
import type { Handlers } from '../in-memory-server/handler-types';
import { InMemoryServer, type Scenario } from '../in-memory-server/in-memory-server';

const API_URL = 'https://mossbit.example';
const TAB_NAMES = ['Garden', 'Forest', 'Activity', 'Teams'];

interface TestContextOptions {
  scenario?: Scenario;
  user?: Partial<User>;
  handlers?: Handlers;
  isSignedIn?: boolean;
}

/** An in-memory server and a phone's services. Rendering one context twice restarts the app. */
export function createTestContext({
  scenario = 'full',
  user,
  handlers,
  isSignedIn = true,
}: TestContextOptions = {}) {
  const server = new InMemoryServer(scenario, user);
  Object.assign(server.handlers, handlers);
  const network = new FakeNetwork(server.fetch);
  const services = {
    apiUrl: API_URL,
    fetch: network.fetch,
    realtime: server.realtime,
    connectivity: network,
    secureStorage: new InMemoryStorage(),
    cacheStorage: new InMemoryStorage(),
    localization: { getLocale: () => server.state.user.locale, getTimeZone: () => 'UTC' },
    clipboard: { copyText: jest.fn(async () => true) },
    sharing: new FakeSharingService(),
    push: new FakePushService(),
    billing: new FakeBilling({ apiUrl: API_URL, fetch: network.fetch }),
    widgets: new FakeWidgetService(),
  };
  if (isSignedIn) void writeAuthSession(services.secureStorage, server.getAuthSession());
  return { server, services };
}

export function renderApp(context = createTestContext()) {
  render(<App services={context.services} />);
  return context;
}

/** Renders the signed-in app with the named tab or screen open. */
export function renderScreen(name: string, context = createTestContext(), params?: object) {
  const route = TAB_NAMES.includes(name)
    ? { name: 'Tabs', state: { routes: [{ name, params }] } }
    : { name, params };

  render(
    <AppProviders services={context.services}>
      <SignedInBoundary>
        <NavigationContainer initialState={{ routes: [route] }}>
          <MainStack />
        </NavigationContainer>
      </SignedInBoundary>
    </AppProviders>,
  );
  return context;
}
