import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClasses } from '@/packages/lib/class-names';

import { Motion } from './motion';

/** A placeholder block. `className` gives it the size of the content that it stands for. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={mergeClasses('rounded-3xl bg-track', className)} />;
}

export function SkeletonGroup({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="grow">
      <Motion animation="pulse" style={{ flexGrow: 1, gap: 12 }}>
        {children}
      </Motion>
    </View>
  );
}
