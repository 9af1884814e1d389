import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '@/packages/api/queries/account';
import { useUser } from '@/packages/api/queries/user';
import type { AlertSettings } from '@/packages/api/types';
import type { IconName } from '@/packages/components/ui/icon';
import { ListGroup } from '@/packages/components/ui/list-row';
import { Section } from '@/packages/components/ui/section';
import { SwitchRow } from '@/packages/components/ui/switch-row';

/** `children` are shown above the switches. */
export function AlertSection({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.alerts.title')}>
      {children}
      <ListGroup>
        <AlertRow kind="permission" icon="hourglass-outline" />
        <AlertRow kind="turnFinished" icon="chatbubble-ellipses-outline" />
        <AlertRow kind="kudos" icon="heart-outline" />
        <AlertRow kind="nudge" icon="hand-left-outline" />
      </ListGroup>
    </Section>
  );
}

function AlertRow({ kind, icon }: { kind: keyof AlertSettings; icon: IconName }): ReactNode {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useSetting({
    savedValue: useUser().alerts[kind],
    createUpdate: (value) => ({ alerts: { [kind]: value } }),
  });

  return (
    <SwitchRow
      icon={icon}
      title={t(`settings.alerts.${kind}.title`)}
      description={t(`settings.alerts.${kind}.description`)}
      value={isEnabled}
      onChange={setIsEnabled}
    />
  );
}
