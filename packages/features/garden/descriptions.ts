import type { TFunction } from 'i18next';

import type { GardenAction, Plot } from '@/packages/api/types';

import { getPlantStage } from './plot-sprites';

export function getPlotName(t: TFunction, { plantKind, decorItemId }: Plot): string {
  if (plantKind) return t(`items.plants.${plantKind}`);
  return decorItemId ? t(`items.names.${decorItemId}`) : t('garden.plot.empty');
}

export function describeStage(t: TFunction, plot: Plot): string {
  return plot.isHarvestable
    ? t('garden.plot.harvestable')
    : t(`garden.stages.${getPlantStage(plot)}`);
}

export function describePlot(t: TFunction, plot: Plot): string {
  const values = { number: plot.id + 1, name: getPlotName(t, plot) };
  if (!plot.plantKind) return t('garden.plot.label', values);
  return t('garden.plot.plantLabel', { ...values, stage: describeStage(t, plot) });
}

export function describeAction(t: TFunction, { kind, plot }: GardenAction): string {
  return t(`garden.highlight.${kind}`, { name: getPlotName(t, plot) });
}
