import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/packages/components/ui/icon';
import { Text } from '@/packages/components/ui/text';

import { HookCommand } from './hook-command';

const TIPS = {
  pairing: [
    { name: 'send', icon: 'share-outline' },
    { name: 'run', icon: 'terminal-outline' },
    { name: 'failure', icon: 'alert-circle-outline' },
  ],
  firstEvent: [
    { name: 'restart', icon: 'refresh-outline' },
    { name: 'approve', icon: 'hand-left-outline' },
    { name: 'trust', icon: 'folder-outline' },
  ],
} as const;

export type LinkStep = keyof typeof TIPS;

/** The usual reasons why `step` is not done yet, with their remedies. */
export function LinkTips({ step }: { step: LinkStep }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      {TIPS[step].map(({ name, icon }) => (
        <View key={name} className="flex-row gap-3">
          <Icon name={icon} />
          <Text className="flex-1">{t(`devices.tips.${name}`)}</Text>
        </View>
      ))}
      {step === 'firstEvent' && <HookCommand name="status" />}
    </View>
  );
}
