import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRemoveDecor } from '@/packages/api/queries/garden';
import type { ItemId, Placement } from '@/packages/api/types';
import { Confirmation } from '@/packages/components/confirmation';
import { Button } from '@/packages/components/ui/button';
import { Sheet } from '@/packages/components/ui/sheet';
import { ItemSprite } from '@/packages/sprites/item-sprite';

import { DetailsHeader } from './details-header';

interface DecorDetailsProps {
  plotId: number;
  itemId: ItemId;
  onMove: (placement: Placement) => void;
  onClose: () => void;
}

export function DecorDetails({ plotId, itemId, onMove, onClose }: DecorDetailsProps): ReactNode {
  const { t } = useTranslation();
  const removeDecor = useRemoveDecor();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = t(`items.names.${itemId}`);

  return (
    <>
      <DetailsHeader title={name} subtitle={t('garden.plot.decorHint')} onClose={onClose}>
        <ItemSprite itemId={itemId} />
      </DetailsHeader>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="compact"
          icon="move"
          label={t('garden.plot.move')}
          className="grow"
          onPress={() => onMove({ itemId, fromPlotId: plotId })}
        />
        <Button
          variant="destructive"
          size="compact"
          icon="trash-outline"
          label={t('garden.plot.remove')}
          className="grow"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <Sheet
          title={t('garden.plot.removeTitle', { name })}
          onClose={() => setIsConfirming(false)}
        >
          <Confirmation
            message={t('garden.plot.removeMessage')}
            confirmLabel={t('garden.plot.confirmRemove')}
            mutation={removeDecor}
            onConfirm={() => removeDecor.mutate(plotId, { onSuccess: onClose })}
            onCancel={() => setIsConfirming(false)}
          />
        </Sheet>
      )}
    </>
  );
}
