import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { writeAuthSession } from '@/packages/api/auth-session-store';
import { createApiClient, unwrapResponse } from '@/packages/api/client';
import { ListGroup, ListRow } from '@/packages/components/ui/list-row';
import { Section } from '@/packages/components/ui/section';
import type { Services } from '@/packages/platform/services';

import { callDevRoute } from '../dev-server';

import { DevError } from './dev-error';

interface TestAccount {
  email: string;
  description: string;
}

interface SignInSectionProps {
  services: Services;
  onSignedIn: () => void;
}

export function SignInSection({ services, onSignedIn }: SignInSectionProps): ReactNode {
  const accountsQuery = useQuery({
    queryKey: ['accounts'],
    queryFn: () => callDevRoute<TestAccount[]>('/accounts'),
  });
  const { data: latestCode } = useQuery({
    queryKey: ['emails'],
    queryFn: () => callDevRoute<{ text: string }[]>('/emails'),
    select: (emails) => emails.at(-1)?.text.match(/\d{6}/)?.[0],
  });
  const signIn = useMutation({
    async mutationFn(email: string) {
      const { token } = await callDevRoute<{ token: string }>('/sign-in', { email });
      const user = await unwrapResponse(createApiClient(services, () => token).GET('/me'));
      await writeAuthSession(services.secureStorage, { token, userId: user.id });
    },
    onSuccess: onSignedIn,
  });

  return (
    <Section title="Sign in">
      <DevError error={accountsQuery.error ?? signIn.error} />
      <ListGroup>
        <ListRow icon="mail-outline" title="Latest sign-in code" value={latestCode ?? 'None yet'} />
        {accountsQuery.data?.map(({ email, description }) => (
          <ListRow
            key={email}
            icon="person-outline"
            title={email}
            description={description}
            onPress={() => signIn.mutate(email)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
