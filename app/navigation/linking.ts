import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';

import type { StackParamList } from './routes';

/** Turns `/join?lang=ko#CODE` into `/join/CODE`, because React Navigation matches no fragment. */
function moveFragmentToPath(path: string): string {
  return path.replace(/(\?[^#]*)?#/, '/');
}

export const linking: LinkingOptions<StackParamList> = {
  // app.config.ts selects the host whose links the system opens in the app.
  prefixes: ['mossbit://', 'https://*', 'http://*'],
  config: { initialRouteName: 'Tabs', screens: { JoinTeam: 'join/:code?' } },
  getStateFromPath: (path, config) => getStateFromPath(moveFragmentToPath(path), config),
  // This also returns a link that arrived after the launch, so that an invite survives signing in.
  getInitialURL: getLinkingURL,
};
