import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ForestTree } from '@/packages/api/types';
import { Card } from '@/packages/components/ui/card';
import { Section } from '@/packages/components/ui/section';
import { Text } from '@/packages/components/ui/text';
import { TreeSprite } from '@/packages/sprites/tree-sprite';

/** The largest group comes first. */
function groupTreesByLanguage(trees: ForestTree[]): ForestTree[][] {
  return [...new Set(trees.map((tree) => tree.language))]
    .map((language) => trees.filter((tree) => tree.language === language))
    .sort((a, b) => b.length - a.length);
}

/** The legend of the month's trees. */
export function SpeciesList({ trees }: { trees: ForestTree[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('forest.legend.title')}>
      <Card className="gap-1">
        <Text variant="caption">{t('forest.legend.description')}</Text>
        <View className="flex-row flex-wrap gap-y-1.5">
          {groupTreesByLanguage(trees).map((group) => {
            const [{ date, language, species, season }] = group;
            return (
              <View key={date} accessible className="min-w-[50%] flex-row items-end gap-1.5 pr-1">
                <TreeSprite species={species} season={season} size="L" scale={2} />
                <View className="min-w-24 shrink">
                  <Text variant="label">{language ?? t('forest.legend.noLanguage')}</Text>
                  <Text variant="caption" className="capitalize">
                    {t(`forest.species.${species}`)} × {group.length}
                  </Text>
                </View>
              </View>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}
