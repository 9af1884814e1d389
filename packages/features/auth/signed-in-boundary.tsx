import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/packages/api/queries/auth';
import { useUserQuery } from '@/packages/api/queries/user';
import { QueryView } from '@/packages/components/query-view';
import { ScreenFrame } from '@/packages/components/screen-frame';
import { ScrollContent } from '@/packages/components/scroll-content';
import { Button } from '@/packages/components/ui/button';
import { Skeleton } from '@/packages/components/ui/skeleton';

import { useRealtimeConnection } from './use-realtime-connection';
import { useUserLocalization } from './use-user-localization';

/** Connects the signed-in user, and mounts `children` once the user is loaded or cached. */
export function SignedInBoundary({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const userQuery = useUserQuery();
  const signOut = useSignOut();
  useRealtimeConnection();
  useUserLocalization(userQuery.data);

  if (userQuery.data) return children;
  return (
    <ScreenFrame>
      <ScrollContent>
        <QueryView
          query={userQuery}
          skeleton={
            <>
              <Skeleton className="grow" />
              <Skeleton className="h-48" />
            </>
          }
        >
          {() => null}
        </QueryView>
        {!userQuery.isLoading && (
          <Button
            variant="ghost"
            className="mb-6"
            label={t('common.signOut')}
            onPress={signOut.mutate}
          />
        )}
      </ScrollContent>
    </ScreenFrame>
  );
}
