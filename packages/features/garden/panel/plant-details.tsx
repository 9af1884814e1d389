import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlantKind, PlantProgress, Plot } from '@/packages/api/types';
import { ProgressBar } from '@/packages/components/ui/progress-bar';
import { Text } from '@/packages/components/ui/text';
import { mergeClasses } from '@/packages/lib/class-names';
import { MATURE_STAGE, PLANT_STAGES } from '@/packages/sprites/plant-stages';
import { Sprite } from '@/packages/sprites/sprite';

import { describeStage, getPlotName } from '../descriptions';

import { DetailsHeader } from './details-header';

interface StageTrackProps {
  plantKind: PlantKind;
  currentStage: number;
}

function StageTrack({ plantKind, currentStage }: StageTrackProps): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1">
      {PLANT_STAGES.map((stage) => (
        <View
          key={stage}
          className={mergeClasses(
            'h-[72px] flex-1 items-center justify-end rounded-2xl border-2 pb-1',
            stage === currentStage
              ? 'border-success-fill bg-success-tint'
              : 'border-surface bg-surface',
          )}
        >
          <Sprite
            name={`plant/${plantKind}-${stage}`}
            style={stage > currentStage && { opacity: 0.3 }}
          />
        </View>
      ))}
    </View>
  );
}

interface GrowthProgressProps {
  progress: PlantProgress;
  isMature: boolean;
}

function GrowthProgress({ progress, isMature }: GrowthProgressProps): ReactNode {
  const { t } = useTranslation();
  const { wateringCount, requiredWateringCount, needsPruning } = progress;
  const growthKey = needsPruning ? 'untilPruning' : 'untilNextStage';
  const label = t(`garden.plot.${isMature ? 'untilHarvest' : growthKey}`, {
    wateringCount,
    count: requiredWateringCount,
  });

  return (
    <View className="gap-1.5">
      <ProgressBar fraction={wateringCount / requiredWateringCount} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

interface PlantDetailsProps {
  plot: Plot;
  plantKind: PlantKind;
  onClose: () => void;
}

export function PlantDetails({ plot, plantKind, onClose }: PlantDetailsProps): ReactNode {
  const { t } = useTranslation();
  const subtitle = t('garden.plot.stage', {
    name: describeStage(t, plot),
    number: plot.stage + 1,
    total: PLANT_STAGES.length,
  });

  return (
    <>
      <DetailsHeader title={getPlotName(t, plot)} subtitle={subtitle} onClose={onClose} />
      <StageTrack plantKind={plantKind} currentStage={plot.stage} />
      {plot.isHarvestable && <Text variant="caption">{t('garden.plot.harvestHint')}</Text>}
      {!plot.isHarvestable && plot.progress && (
        <GrowthProgress progress={plot.progress} isMature={plot.stage === MATURE_STAGE} />
      )}
    </>
  );
}
