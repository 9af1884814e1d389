import type { ReactNode } from 'react';

import type { Services } from '@/packages/platform/services';

import { RootNavigator } from './navigation/root-navigator';
import { AppProviders } from './providers/app-providers';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
