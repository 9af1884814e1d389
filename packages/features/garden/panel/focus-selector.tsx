import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useUpdateFocus } from '@/packages/api/queries/garden';
import { focusValues, type Focus } from '@/packages/api/types';
import { useShowToast } from '@/packages/components/toast';
import { Icon, type IconName } from '@/packages/components/ui/icon';
import { SegmentedControl } from '@/packages/components/ui/segmented-control';
import { Text } from '@/packages/components/ui/text';

import { FocusSheet, type FocusControlProps } from './focus-sheet';

const FOCUS_ICONS: Record<Focus, IconName> = {
  grow: 'leaf-outline',
  decor: 'home-outline',
  harvest: 'basket-outline',
};

function FocusSegments({ value, onChange }: FocusControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('garden.focus.label')}
      options={focusValues.map((focus) => ({
        value: focus,
        label: t(`garden.focus.names.${focus}`),
        icon: FOCUS_ICONS[focus],
      }))}
      value={value}
      onChange={onChange}
    />
  );
}

function FocusButton({ value, onChange }: FocusControlProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = t(`garden.focus.names.${value}`);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('garden.focus.buttonLabel', { name })}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 flex-row items-center gap-1 rounded-full bg-primary-tint pl-3 pr-2.5 active:opacity-70"
      >
        <Icon name={FOCUS_ICONS[value]} size={16} color="primary" />
        <Text variant="label" maxFontSizeMultiplier={1.4} className="text-sm text-primary">
          {name}
        </Text>
        <Icon name="chevron-down" size={12} color="primary" />
      </Pressable>
      {isSheetOpen && (
        <FocusSheet value={value} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

interface FocusSelectorProps {
  focus: Focus;
  /** Replaces the three segments with one button that opens a sheet. */
  isCompact?: boolean;
}

export function FocusSelector({ focus, isCompact = false }: FocusSelectorProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const updateFocus = useUpdateFocus();
  const FocusControl = isCompact ? FocusButton : FocusSegments;

  function saveFocus(nextFocus: Focus): void {
    updateFocus.mutate(nextFocus, {
      onSuccess: () => showToast(t(`garden.focus.confirmations.${nextFocus}`)),
    });
  }

  return (
    <FocusControl
      value={updateFocus.isPending ? updateFocus.variables : focus}
      onChange={saveFocus}
    />
  );
}
