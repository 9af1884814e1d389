import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemType } from '@/packages/api/types';
import { Button } from '@/packages/components/ui/button';

import { DetailsHeader } from './details-header';

interface EmptyPlotDetailsProps {
  plotId: number;
  onClose: () => void;
}

export function EmptyPlotDetails({ plotId, onClose }: EmptyPlotDetailsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openItemGrid(itemType: ItemType): void {
    navigation.navigate('Decor', { itemType, plotId });
  }

  return (
    <>
      <DetailsHeader
        title={t('garden.plot.empty')}
        subtitle={t('garden.plot.emptyHint')}
        onClose={onClose}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="compact"
          icon="leaf-outline"
          label={t('garden.plot.chooseSeed')}
          className="grow"
          onPress={() => openItemGrid('seed')}
        />
        <Button
          variant="secondary"
          size="compact"
          icon="hammer-outline"
          label={t('garden.plot.chooseDecor')}
          className="grow"
          onPress={() => openItemGrid('decor')}
        />
      </View>
    </>
  );
}
