import { InviteParentScreen } from '../../screens/invite/InviteParentScreen';
import { Stack } from '../stack';

export type InviteParamList = {
  InviteParent: undefined;
};

export const inviteRoutes = <Stack.Screen name="InviteParent" component={InviteParentScreen} />;
