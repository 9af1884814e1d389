import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { PlanId } from '@/packages/api/types';
import { Icon } from '@/packages/components/ui/icon';
import { Text } from '@/packages/components/ui/text';
import { mergeClasses } from '@/packages/lib/class-names';
import type { Offer } from '@/packages/platform/billing/billing';
import { playSelectionHaptic } from '@/packages/platform/haptics';

import { calculateSavingsPercent, formatMonthlyPrice, MONTHS_PER_PERIOD } from './pricing';

/** From this font scale on, a long price no longer fits half of the width. */
const LARGE_FONT_SCALE = 1.2;

interface PlanCardProps {
  offer: Offer;
  savingsPercent: number;
  isSelected: boolean;
  onSelect: () => void;
}

function PlanCard({ offer, savingsPercent, isSelected, onSelect }: PlanCardProps): ReactNode {
  const { t, i18n } = useTranslation();

  function handlePress(): void {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      className={mergeClasses(
        'grow rounded-3xl border-2 px-3.5 py-3 active:opacity-70',
        isSelected ? 'border-primary bg-primary-tint' : 'border-border bg-background',
      )}
    >
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label">{t(`paywall.plans.${offer.planId}.name`)}</Text>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'muted'}
        />
      </View>
      <Text variant="heading">{offer.displayPrice}</Text>
      <Text variant="caption">
        {MONTHS_PER_PERIOD[offer.planId] > 1
          ? t('paywall.monthlyEquivalent', { price: formatMonthlyPrice(offer, i18n.language) })
          : t('paywall.billedMonthly')}
      </Text>
      {savingsPercent > 0 && (
        <View className="absolute -top-3 left-3 rounded-full bg-primary px-2.5 py-1">
          <Text
            variant="footnote"
            maxFontSizeMultiplier={1.3}
            className="font-bold text-on-primary"
          >
            {t('paywall.savings', { percent: savingsPercent })}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

interface PlanSelectorProps {
  offers: Offer[];
  value: PlanId;
  onChange: (planId: PlanId) => void;
}

export function PlanSelector({ offers, value, onChange }: PlanSelectorProps): ReactNode {
  const { t } = useTranslation();
  const isRow = useWindowDimensions().fontScale < LARGE_FONT_SCALE;

  return (
    <View
      role="radiogroup"
      aria-label={t('paywall.planLabel')}
      className={mergeClasses('mt-2 gap-3', isRow && 'flex-row')}
    >
      {offers.map((offer) => (
        <View key={offer.planId} className={isRow ? 'flex-1' : undefined}>
          <PlanCard
            offer={offer}
            savingsPercent={calculateSavingsPercent(offer, offers)}
            isSelected={offer.planId === value}
            onSelect={() => onChange(offer.planId)}
          />
        </View>
      ))}
    </View>
  );
}
