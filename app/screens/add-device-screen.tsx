import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSeason } from '@/packages/api/queries/garden';
import { StackScreen } from '@/packages/components/stack-screen';
import { Button } from '@/packages/components/ui/button';
import { Text } from '@/packages/components/ui/text';
import { PushPermissionCard } from '@/packages/features/alerts/push-permission-card';
import { LinkChecklist } from '@/packages/features/devices/link-checklist';
import { PairingCommand } from '@/packages/features/devices/pairing-command';
import { useNewDevice } from '@/packages/features/devices/use-new-device';
import { AgentLineup } from '@/packages/features/garden/intro/agent-lineup';
import { EnergyRates } from '@/packages/features/garden/intro/energy-rates';
import { useThemeSkyPhase } from '@/packages/lib/use-theme-sky-phase';
import { Landscape } from '@/packages/sprites/landscape';

export function AddDeviceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const season = useSeason();
  const skyPhase = useThemeSkyPhase();
  const device = useNewDevice();

  return (
    <StackScreen title={t('devices.add')} isRefreshable={false}>
      <View className="overflow-hidden rounded-3xl">
        <Landscape season={season} skyPhase={skyPhase} height={132}>
          <AgentLineup isAwake={device !== undefined} />
        </Landscape>
      </View>
      {device ? (
        <>
          <LinkChecklist device={device} />
          <PushPermissionCard isVisibleWhenDenied={false} />
          <EnergyRates />
          <Button className="mt-auto" label={t('common.done')} onPress={navigation.goBack} />
        </>
      ) : (
        <>
          <Text className="text-muted">{t('devices.linkDescription')}</Text>
          <PairingCommand />
        </>
      )}
    </StackScreen>
  );
}
