import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/packages/components/ui/icon-button';
import { Text } from '@/packages/components/ui/text';
import { useAnnouncement } from '@/packages/lib/use-announcement';
import { useIsCompactWidth } from '@/packages/lib/use-is-compact-width';

interface DetailsHeaderProps {
  title: string;
  subtitle: string;
  onClose: () => void;
  /** A picture before the title, unless large text needs its room. */
  children?: ReactNode;
}

export function DetailsHeader({
  title,
  subtitle,
  onClose,
  children,
}: DetailsHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isCompactWidth = useIsCompactWidth();
  // Screen reader focus stays in the scene, so the new content is announced.
  useAnnouncement(`${title}\n${subtitle}`);

  return (
    <View className="-mr-2 flex-row items-center gap-3">
      {!isCompactWidth && children}
      <View className="flex-1">
        <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.6}>
          {subtitle}
        </Text>
      </View>
      <IconButton variant="ghost" icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
