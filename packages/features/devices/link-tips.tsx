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

/** A stage in which the app waits for something to happen on the computer. */
export type WaitingStage = keyof typeof TIPS;

/** The usual reasons why `stage` does not end, with their remedies. */
export function LinkTips({ stage }: { stage: WaitingStage }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      {TIPS[stage].map(({ name, icon }) => (
        <View key={name} className="flex-row gap-3">
          <Icon name={icon} />
          <Text className="flex-1">{t(`devices.tips.${name}`)}</Text>
        </View>
      ))}
      {stage === 'firstEvent' && <HookCommand name="status" />}
    </View>
  );
}
