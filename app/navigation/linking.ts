import type { LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';

import type { StackParamList } from './routes';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['mossbit://'],
  config: { initialRouteName: 'Tabs', screens: { JoinTeam: 'join/:code?' } },
  // The latest link, not only the launching one, so that an invite survives signing in.
  getInitialURL: getLinkingURL,
};
