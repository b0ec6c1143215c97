import { ProfileScreen } from '../../screens/onboarding/ProfileScreen';
import { CreditsScreen } from '../../screens/settings/CreditsScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SafeguardingScreen } from '../../screens/settings/SafeguardingScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack } from '../stack';

export type SettingsParamList = {
  Settings: undefined;
  Privacy: undefined;
  ChangeRole: undefined;
  Safeguarding: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="ChangeRole" component={ProfileScreen} />
    <Stack.Screen name="Safeguarding" component={SafeguardingScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
