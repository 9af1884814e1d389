import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/packages/components/ui/card';
import { Text } from '@/packages/components/ui/text';
import { useColors } from '@/packages/lib/use-colors';

const HELP_DELAY_MS = 60_000;

interface PairingStatusProps {
  awaitedStep: 'pairing' | 'firstEvent';
}

/** Says what the app is waiting for, and adds help when that takes over a minute. */
export function PairingStatus({ awaitedStep }: PairingStatusProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsHelpVisible(true), HELP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Card aria-live="polite" className="gap-3 py-3.5">
      <View className="flex-row items-center justify-center gap-2.5">
        <ActivityIndicator aria-hidden color={colors['success-fill']} />
        <Text className="shrink text-muted">{t(`devices.${awaitedStep}.status`)}</Text>
      </View>
      {isHelpVisible && (
        <View className="gap-1">
          <Text variant="label">{t('devices.helpTitle')}</Text>
          <Text selectable variant="caption">
            {t(`devices.${awaitedStep}.help`)}
          </Text>
        </View>
      )}
    </Card>
  );
}
