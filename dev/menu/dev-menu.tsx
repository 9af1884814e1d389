import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { readAuthSession } from '@/packages/api/auth-session-store';
import { Icon } from '@/packages/components/ui/icon';
import { Sheet } from '@/packages/components/ui/sheet';

import type { DevServices } from '../dev-services';
import type { Scenario } from '../in-memory-server/in-memory-server';

import { NetworkSection } from './network-section';
import { SignInSection } from './sign-in-section';
import { SimulationSection } from './simulation-section';
import { StoreSection } from './store-section';

// The menu keeps working while it holds the app offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: 0 },
    mutations: { networkMode: 'always' },
  },
});

interface DevMenuProps {
  services: DevServices;
  scenario: Scenario | undefined;
  onRestart: (scenario?: Scenario) => void;
}

export function DevMenu(props: DevMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <QueryClientProvider client={queryClient}>
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-[42%] h-11 w-5 items-center justify-center rounded-l-xl bg-foreground/60"
      >
        <Icon name="construct" size={12} color="background" />
      </Pressable>
      {isOpen && <DevMenuSheet {...props} onClose={() => setIsOpen(false)} />}
    </QueryClientProvider>
  );
}

function DevMenuSheet({
  services,
  scenario,
  onRestart,
  onClose,
}: DevMenuProps & { onClose: () => void }): ReactNode {
  const { data: session } = useQuery({
    queryKey: ['auth-session'],
    queryFn: () => readAuthSession(services.secureStorage),
  });

  return (
    <Sheet title="Dev menu" onClose={onClose}>
      {!scenario && session && <SimulationSection userId={session.userId} onClose={onClose} />}
      {!scenario && <SignInSection services={services} onSignedIn={() => onRestart()} />}
      {session && <StoreSection services={services} userId={session.userId} onClose={onClose} />}
      <NetworkSection
        network={services.connectivity}
        scenario={scenario}
        onRestart={onRestart}
        onClose={onClose}
      />
    </Sheet>
  );
}
