import type { ReactNode } from 'react';
import { PathScreen } from '../screens/path/PathScreen';
import { PractiseScreen } from '../screens/practise/PractiseScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { SessionsScreen } from '../screens/sessions/SessionsScreen';
import { dailyToolRoutes } from './routes/dailyToolRoutes';
import { inviteRoutes } from './routes/inviteRoutes';
import { libraryRoutes } from './routes/libraryRoutes';
import { notificationRoutes } from './routes/notificationRoutes';
import { pathRoutes } from './routes/pathRoutes';
import { prayerRoutes } from './routes/prayerRoutes';
import { recitationRoutes } from './routes/recitationRoutes';
import { bookingRoutes } from './routes/sessionRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { Stack, Tab } from './stack';
import { StackNavigator } from './StackNavigator';
import { StudentEffects } from './StudentEffects';
import { TabNavigator } from './TabNavigator';

function StudentTabs(): ReactNode {
  return (
    <TabNavigator>
      <Tab.Screen name="Path" component={PathScreen} />
      <Tab.Screen name="Practise" component={PractiseScreen} />
      <Tab.Screen name="Sessions" component={SessionsScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
    </TabNavigator>
  );
}

export function StudentNavigator(): ReactNode {
  return (
    <>
      <StackNavigator>
        <Stack.Screen name="StudentTabs" component={StudentTabs} />
        {pathRoutes}
        {libraryRoutes}
        {recitationRoutes}
        {prayerRoutes}
        {dailyToolRoutes}
        {bookingRoutes}
        {inviteRoutes}
        {notificationRoutes}
        {settingsRoutes}
      </StackNavigator>
      <StudentEffects />
    </>
  );
}
