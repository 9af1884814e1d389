import { BlockedUsersScreen } from '../screens/blocked-users-screen';
import { CountryScreen } from '../screens/country-screen';
import { DeleteAccountScreen } from '../screens/delete-account-screen';
import { PrivacyScreen } from '../screens/privacy-screen';
import { SettingsScreen } from '../screens/settings-screen';

import type { StackScreens } from './routes';

export const socialScreens: StackScreens = {
  Settings: SettingsScreen,
  Country: CountryScreen,
  BlockedUsers: BlockedUsersScreen,
  Privacy: PrivacyScreen,
  DeleteAccount: DeleteAccountScreen,
};
