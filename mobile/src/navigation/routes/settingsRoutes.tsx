import { ProfileScreen } from '../../screens/onboarding/ProfileScreen';
import { Stack } from '../stack';

export type SettingsParamList = {
  Settings: undefined;
  Privacy: undefined;
  ChangeRole: undefined;
};

export const settingsRoutes = (
  <>
    <Stack.Screen name="ChangeRole" component={ProfileScreen} />
  </>
);
