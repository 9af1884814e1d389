import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useActivity, useToday } from '@/packages/api/queries/activity';
import type { Garden } from '@/packages/api/types';
import { useFormatters } from '@/packages/lib/formatters';

import { CompactEnergyMeter, EnergyMeter } from './energy-meters';
import { EnergySheet } from './energy-sheet';

/** Offline after midnight, the cached figure belongs to an earlier date. */
function useEnergyCaption(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const cachedDate = useActivity().data?.today.date ?? today;
  if (cachedDate === today) return t('garden.energy.today');
  return t('garden.energy.onDate', { date: formatDate(cachedDate, 'monthDay') });
}

interface EnergySummaryProps {
  garden: Garden;
  isCompact?: boolean;
}

/** Today's energy and how much of it is spent. A tap lists its sources. */
export function EnergySummary({ garden, isCompact = false }: EnergySummaryProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const caption = useEnergyCaption();
  const { earned, spent } = garden.energyToday;
  const values = { caption, earned, spent, unspent: earned - spent };

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('garden.energy.label', values)}
        onPress={() => setIsSheetOpen(true)}
        className="active:opacity-70"
      >
        {isCompact ? <CompactEnergyMeter {...values} /> : <EnergyMeter {...values} />}
      </Pressable>
      {isSheetOpen && <EnergySheet garden={garden} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
