import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';
import { ScreenFrame } from './screen-frame';
import { ScrollContent } from './scroll-content';
import { Button } from './ui/button';

export function CrashView({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScrollContent isRefreshable={false}>
        <EmptyState
          slime={{ color: 0, sproutLevel: 1, hat: 'hat_builder', weapon: 'weapon_hammer' }}
          island="rain"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
        >
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            onPress={resetErrorBoundary}
          />
        </EmptyState>
      </ScrollContent>
    </ScreenFrame>
  );
}
