import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateFocus } from '@/packages/api/queries/garden';
import { focusValues, type Focus } from '@/packages/api/types';
import { useShowToast } from '@/packages/components/toast';
import type { IconName } from '@/packages/components/ui/icon';
import { SegmentedControl } from '@/packages/components/ui/segmented-control';

const FOCUS_ICONS: Record<Focus, IconName> = {
  grow: 'leaf-outline',
  decor: 'home-outline',
  harvest: 'basket-outline',
};

export function FocusSelector({ focus }: { focus: Focus }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const updateFocus = useUpdateFocus();

  return (
    <SegmentedControl
      label={t('garden.focus.label')}
      options={focusValues.map((value) => ({
        value,
        label: t(`garden.focus.names.${value}`),
        icon: FOCUS_ICONS[value],
      }))}
      value={updateFocus.isPending ? updateFocus.variables : focus}
      onChange={(value) =>
        updateFocus.mutate(value, {
          onSuccess: () => showToast(t(`garden.focus.confirmations.${value}`)),
        })
      }
    />
  );
}
