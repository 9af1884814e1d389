import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { PlanId } from '@/packages/api/types';
import { Icon } from '@/packages/components/ui/icon';
import { Skeleton } from '@/packages/components/ui/skeleton';
import { Text } from '@/packages/components/ui/text';
import { mergeClasses } from '@/packages/lib/class-names';
import type { Offer } from '@/packages/platform/billing/billing';
import { playSelectionHaptic } from '@/packages/platform/haptics';

import { calculateSavingsPercent, formatMonthlyPrice, MONTHS_PER_PERIOD } from './pricing';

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
        'min-w-[47%] grow rounded-3xl border-2 px-3.5 pb-2 pt-2.5 active:opacity-70',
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

/** The cards share a row, and stack where a long price or a large font needs more width. */
export function PlanSelector({ offers, value, onChange }: PlanSelectorProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      role="radiogroup"
      aria-label={t('paywall.planLabel')}
      className="mb-0.5 mt-2 flex-row flex-wrap gap-3"
    >
      {offers.map((offer) => (
        <PlanCard
          key={offer.planId}
          offer={offer}
          savingsPercent={calculateSavingsPercent(offer, offers)}
          isSelected={offer.planId === value}
          onSelect={() => onChange(offer.planId)}
        />
      ))}
    </View>
  );
}

export function PlanSkeleton(): ReactNode {
  return (
    <View className="mb-0.5 mt-2 flex-row gap-3">
      <Skeleton className="h-[88px] flex-1" />
      <Skeleton className="h-[88px] flex-1" />
    </View>
  );
}
