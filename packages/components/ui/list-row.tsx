import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsCompactWidth } from '@/packages/lib/use-is-compact-width';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2';

interface ListRowProps {
  title: string;
  description?: string;
  /** The setting's current value, at the end of the row, or below the title with large text. */
  value?: string;
  icon?: IconName;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  value,
  icon,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps): ReactNode {
  const isCompact = useIsCompactWidth();
  const content = (
    <>
      {icon && !isCompact && (
        <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'muted'} />
      )}
      <View className="flex-1">
        <Text variant="label" className={isDestructive ? 'text-danger' : undefined}>
          {title}
        </Text>
        {value !== undefined && isCompact && <Text className="text-muted">{value}</Text>}
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      {value !== undefined && !isCompact && (
        <Text numberOfLines={1} className="max-w-[45%] text-muted">
          {value}
        </Text>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View className={ROW_CLASSES}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      {content}
      {trailing ?? <Icon name="chevron-forward" size={18} />}
    </Pressable>
  );
}

export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return <Card className="px-0 py-1.5">{children}</Card>;
}
