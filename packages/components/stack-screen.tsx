import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from './offline-banner';
import { ScreenFrame } from './screen-frame';
import { ScrollContent } from './scroll-content';
import { IconButton } from './ui/icon-button';
import { Text } from './ui/text';

interface StackScreenProps {
  title: string;
  /** One icon button at the end of the header. */
  action?: ReactNode;
  /** False when `children` scroll by themselves, as a `FlatList` does. */
  isScrollable?: boolean;
  /** False for a form, or a page that shows no server data. */
  isRefreshable?: boolean;
  children: ReactNode;
}

export function StackScreen({
  title,
  action,
  isScrollable = true,
  isRefreshable,
  children,
}: StackScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <ScreenFrame>
      <View className="min-h-14 flex-row items-center gap-2 px-3">
        <IconButton
          variant="ghost"
          icon="chevron-back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <Text
          role="heading"
          variant="subheading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.6}
          className="flex-1 text-center"
        >
          {title}
        </Text>
        <View className="min-w-11">{action}</View>
      </View>
      <OfflineBanner isFullWidth />
      <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
        {isScrollable ? (
          <ScrollContent isRefreshable={isRefreshable}>{children}</ScrollContent>
        ) : (
          children
        )}
      </View>
    </ScreenFrame>
  );
}
