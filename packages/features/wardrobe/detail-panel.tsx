import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/packages/components/ui/icon-button';
import { Text } from '@/packages/components/ui/text';
import { useAnnouncement } from '@/packages/lib/use-announcement';

interface DetailPanelProps {
  title: string;
  message?: string;
  /** Fits the panel into one row, with `children` in place of the close button. */
  isCompact?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Docks below the grids. Unlike a modal sheet, it leaves the preview and the tiles usable. */
export function DetailPanel({
  title,
  message,
  isCompact = false,
  onClose,
  children,
}: DetailPanelProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement([title, message].join('\n'));

  return (
    <View className="gap-2 border-t border-border bg-background px-5 py-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="min-w-[40%] flex-1">
          <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {message && (
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {message}
            </Text>
          )}
        </View>
        {isCompact ? (
          children
        ) : (
          <View className="-mr-2">
            <IconButton variant="ghost" icon="close" label={t('common.close')} onPress={onClose} />
          </View>
        )}
      </View>
      {!isCompact && children}
    </View>
  );
}
