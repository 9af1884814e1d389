import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/packages/components/ui/card';
import { ListGroup, ListRow } from '@/packages/components/ui/list-row';
import { Section } from '@/packages/components/ui/section';
import { Text } from '@/packages/components/ui/text';
import { Sprite } from '@/packages/sprites/sprite';

const SECTIONS = [
  {
    name: 'collected',
    topics: [
      { name: 'activity', icon: 'pulse-outline' },
      { name: 'account', icon: 'person-outline' },
      { name: 'devices', icon: 'laptop-outline' },
    ],
  },
  {
    name: 'audience',
    topics: [
      { name: 'private', icon: 'lock-closed-outline' },
      { name: 'teammates', icon: 'people-outline' },
      { name: 'feed', icon: 'radio-outline' },
      { name: 'providers', icon: 'cloud-outline' },
    ],
  },
  {
    name: 'retention',
    topics: [
      { name: 'events', icon: 'time-outline' },
      { name: 'totals', icon: 'archive-outline' },
    ],
  },
] as const;

/** What Mossbit collects, who sees it and how long it is kept. */
export function DataOverview(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card className="gap-2 bg-success-tint p-5">
        <View className="mb-1 flex-row items-end gap-2">
          <Sprite name="glyph/computer" scale={4} />
          <Sprite name="glyph/lock" scale={4} />
        </View>
        <Text role="heading" variant="heading">
          {t('settings.data.headline')}
        </Text>
        <Text>{t('settings.data.summary')}</Text>
      </Card>
      {SECTIONS.map((section) => (
        <Section key={section.name} title={t(`settings.data.${section.name}`)}>
          <ListGroup>
            {section.topics.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`settings.data.${name}.title`)}
                description={t(`settings.data.${name}.description`)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </>
  );
}
