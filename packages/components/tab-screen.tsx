import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import { OfflineBanner } from './offline-banner';
import { ScreenFrame } from './screen-frame';
import { ScrollContent } from './scroll-content';
import { IconButton } from './ui/icon-button';
import { Text } from './ui/text';

interface TabScreenProps {
  title: string;
  subtitle: string;
  /** Buttons beside the Settings button. */
  actions?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

export function TabScreen({
  title,
  subtitle,
  actions,
  scrollRef,
  children,
}: TabScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const defaultRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? defaultRef;
  useScrollToTop(ref);

  return (
    <ScreenFrame>
      <OfflineBanner isFullWidth />
      <ScrollContent ref={ref}>
        <View className="pb-1 pt-2">
          <View className="flex-row items-center gap-2">
            <Text role="heading" variant="title" className="flex-1">
              {title}
            </Text>
            {actions}
            <IconButton
              icon="settings-outline"
              label={t('common.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </View>
          <Text className="text-muted">{subtitle}</Text>
        </View>
        {children}
      </ScrollContent>
    </ScreenFrame>
  );
}
