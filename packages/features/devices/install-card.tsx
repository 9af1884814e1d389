import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevices } from '@/packages/api/queries/devices';
import { useUser } from '@/packages/api/queries/user';
import { LinkCard } from '@/packages/components/link-card';
import { Sheet } from '@/packages/components/ui/sheet';
import { Sprite } from '@/packages/sprites/sprite';

import { LinkTips } from './link-tips';

function FirstEventCard(): ReactNode {
  const { t } = useTranslation();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  return (
    <>
      <LinkCard
        isTinted
        leading={<Sprite name="glyph/computer" />}
        title={t('devices.firstEventTitle')}
        description={t('devices.firstEventHint')}
        onPress={() => setIsHelpOpen(true)}
      />
      {isHelpOpen && (
        <Sheet title={t('devices.helpTitle')} onClose={() => setIsHelpOpen(false)}>
          <LinkTips step="firstEvent" />
        </Sheet>
      )}
    </>
  );
}

/** The next step of the setup. Renders nothing once the user has a computer and activity. */
export function InstallCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasActivity } = useUser();
  const { data: devices } = useDevices();

  if (!devices) return null;
  if (devices.length > 0) return hasActivity ? null : <FirstEventCard />;
  return (
    <LinkCard
      isTinted
      leading={<Sprite name="glyph/computer" />}
      title={t('devices.linkTitle')}
      description={t('devices.installHint')}
      onPress={() => navigation.navigate('AddDevice')}
    />
  );
}
