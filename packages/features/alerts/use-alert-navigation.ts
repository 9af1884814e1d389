import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/packages/platform/services';

/** Opens the screen that a tapped alert is about. */
export function useAlertNavigation(): void {
  const { push } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      push.addOpenListener(({ kind, sessionId }) => {
        if (kind === 'waiting') {
          navigation.navigate('Tabs', { screen: 'Activity', params: { sessionId } }, { pop: true });
        } else {
          navigation.navigate('Inbox');
        }
      }),
    [push, navigation],
  );
}
