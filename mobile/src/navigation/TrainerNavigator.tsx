import type { ReactNode } from 'react';
import { useUser } from '../hooks/useAccount';
import { useTrainerReminders } from '../hooks/useLocalNotifications';
import { useNotificationDelivery } from '../hooks/useNotificationDelivery';
import { ProgrammeScreen } from '../screens/admin/ProgrammeScreen';
import { AgendaScreen } from '../screens/agenda/AgendaScreen';
import { AvailabilityScreen } from '../screens/availability/AvailabilityScreen';
import { StudentsScreen } from '../screens/students/StudentsScreen';
import { adminRoutes } from './routes/adminRoutes';
import { notificationRoutes } from './routes/notificationRoutes';
import { agendaRoutes } from './routes/sessionRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { studentDetailRoutes } from './routes/studentDetailRoutes';
import { Stack, Tab } from './stack';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

function TrainerTabs(): ReactNode {
  const { isAdmin } = useUser();
  return (
    <TabNavigator>
      <Tab.Screen name="Students" component={StudentsScreen} />
      <Tab.Screen name="Agenda" component={AgendaScreen} />
      <Tab.Screen name="Availability" component={AvailabilityScreen} />
      {isAdmin && <Tab.Screen name="Programme" component={ProgrammeScreen} />}
    </TabNavigator>
  );
}

function TrainerEffects(): null {
  useNotificationDelivery();
  useTrainerReminders();
  return null;
}

export function TrainerNavigator(): ReactNode {
  const { isAdmin } = useUser();
  return (
    <>
      <StackNavigator>
        <Stack.Screen name="TrainerTabs" component={TrainerTabs} />
        {studentDetailRoutes}
        {agendaRoutes}
        {isAdmin && adminRoutes}
        {notificationRoutes}
        {settingsRoutes}
      </StackNavigator>
      <TrainerEffects />
    </>
  );
}
