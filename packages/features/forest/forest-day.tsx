import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Forest } from '@/packages/api/types';
import { DayButton } from '@/packages/components/day-button';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { getDayOfMonth } from '@/packages/lib/calendar-dates';
import { mergeClasses } from '@/packages/lib/class-names';
import { translateTreeName } from '@/packages/lib/i18n/translate-tree-name';
import { Sprite } from '@/packages/sprites/sprite';
import { TreeSprite } from '@/packages/sprites/tree-sprite';

const CELL_CLASSES = 'h-[88px] items-center justify-end';
/** For days without a tree. It is sparse, so that a single small tree still stands out. */
const SCENERY_BY_DAY: Partial<Record<number, 'grass' | 'animal' | 'rock'>> = {
  2: 'grass',
  10: 'grass',
  13: 'grass',
  16: 'animal',
  21: 'grass',
  26: 'rock',
  30: 'grass',
};
const SILHOUETTE_SHAPES = ['oak-L', 'pine-L', 'birch-L', 'oak-M', 'cypress-L'] as const;
const SILHOUETTE_STYLE = { tintColor: '#1c5470', opacity: 0.35 };

interface ForestDayProps {
  forest: Forest;
  date: string;
  today: string;
}

export function ForestDay({ forest, date, today }: ForestDayProps): ReactNode {
  const tree = forest.trees.find((candidate) => candidate.date === date);
  const isLocked = forest.lockedDates.includes(date);
  const dayNumber = <DayNumber date={date} isToday={date === today} />;

  function renderSprite(): ReactNode {
    if (tree) return <TreeSprite {...tree} />;
    if (isLocked) return <TreeSilhouette date={date} />;
    if (date === today) return <Sprite name="glyph/seed" />;
    const scenery = SCENERY_BY_DAY[getDayOfMonth(date)];
    return scenery && <Sprite name={`wild/${scenery}-${forest.season}`} />;
  }

  // After a flight west, a date later than today can already have a tree.
  if (date > today && !tree) {
    return (
      <View aria-hidden className={CELL_CLASSES}>
        {renderSprite()}
        <View className="opacity-70">{dayNumber}</View>
      </View>
    );
  }
  return (
    <DayButton
      day={{ date, minutes: tree?.minutes ?? 0, isLocked }}
      description={tree && translateTreeName(tree)}
      className={CELL_CLASSES}
    >
      {renderSprite()}
      {dayNumber}
    </DayButton>
  );
}

/** The server withholds a locked day's tree, so `date` selects the silhouette's shape. */
function TreeSilhouette({ date }: { date: string }): ReactNode {
  const shape = SILHOUETTE_SHAPES[getDayOfMonth(date) % SILHOUETTE_SHAPES.length];
  return <Sprite name={`tree/summer-${shape}`} style={SILHOUETTE_STYLE} />;
}

function DayNumber({ date, isToday }: { date: string; isToday: boolean }): ReactNode {
  return (
    <View className={mergeClasses('rounded-md px-1.5', isToday && 'bg-terminal')}>
      <PixelText
        size="small"
        maxFontSizeMultiplier={1.2}
        className={isToday ? 'text-white' : 'text-terminal'}
      >
        {getDayOfMonth(date)}
      </PixelText>
    </View>
  );
}
