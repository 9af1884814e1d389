import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/app';
import { writeAuthSession } from '@/packages/api/auth-session-store';
import { localization } from '@/packages/platform/localization';

import { createDevServices, type DevServices } from './dev-services';
import { FakeSharingService } from './fakes/fake-sharing-service';
import { InMemoryServer, SCENARIOS, type Scenario } from './in-memory-server/in-memory-server';
import { DevMenu } from './menu/dev-menu';
import { PushBanner } from './overlays/push-banner';
import { ShareSheet } from './overlays/share-sheet';
import { PhoneFrame } from './phone-frame';

/** One start of the app. A new `id` remounts it. */
interface Launch {
  id: number;
  scenario: Scenario | undefined;
  services: DevServices;
}

async function prepareLaunch(scenario: Scenario | undefined): Promise<Launch> {
  const server = scenario && new InMemoryServer(scenario, { locale: localization.getLocale() });
  const services = createDevServices(server);
  if (server) await writeAuthSession(services.secureStorage, server.getAuthSession());
  // The screen tours and the browser's console control the fakes through these globals.
  Object.assign(globalThis, { inMemoryServer: server, devServices: services });
  return { id: Date.now(), scenario, services };
}

/** In a browser, `?scenario=empty` starts on the in-memory server. */
function getInitialScenario(): Scenario | undefined {
  if (Platform.OS !== 'web') return undefined;
  const name = new URLSearchParams(window.location.search).get('scenario');
  return SCENARIOS.find((scenario) => scenario === name);
}

export function DevApp(): ReactNode {
  const [launch, setLaunch] = useState<Launch>();

  useEffect(() => {
    void prepareLaunch(getInitialScenario()).then(setLaunch);
  }, []);

  if (!launch) return null;
  const { services } = launch;
  return (
    <PhoneFrame>
      <SafeAreaProvider key={launch.id}>
        <App services={services} />
        <DevMenu
          services={services}
          scenario={launch.scenario}
          onRestart={(scenario) => prepareLaunch(scenario).then(setLaunch)}
        />
        {!launch.scenario && <PushBanner services={services} />}
        {services.sharing instanceof FakeSharingService && (
          <ShareSheet sharing={services.sharing} />
        )}
      </SafeAreaProvider>
    </PhoneFrame>
  );
}
