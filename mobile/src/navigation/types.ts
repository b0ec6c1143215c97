import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AdminParamList } from './routes/adminRoutes';
import type { DailyToolParamList } from './routes/dailyToolRoutes';
import type { InviteParamList } from './routes/inviteRoutes';
import type { LibraryParamList } from './routes/libraryRoutes';
import type { NotificationParamList } from './routes/notificationRoutes';
import type { PathParamList } from './routes/pathRoutes';
import type { PrayerParamList } from './routes/prayerRoutes';
import type { RecitationParamList } from './routes/recitationRoutes';
import type { SessionParamList } from './routes/sessionRoutes';
import type { SettingsParamList } from './routes/settingsRoutes';
import type { StudentDetailParamList } from './routes/studentDetailRoutes';
import type { Stack } from './stack';

export interface ToolParams {
  /** The practice from which the tool was opened; pass it to usePracticeCompletion. */
  practiceItemId?: number;
}

export type TabParamList = Record<
  | 'Path'
  | 'Practise'
  | 'Sessions'
  | 'Progress'
  | 'Students'
  | 'Agenda'
  | 'Availability'
  | 'Programme',
  undefined
>;

type EntryParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  Profile: undefined;
  CheckIn: undefined;
  StudentTabs: NavigatorScreenParams<TabParamList> | undefined;
  TrainerTabs: NavigatorScreenParams<TabParamList> | undefined;
  Family: undefined;
};

export type StackParamList = EntryParamList &
  AdminParamList &
  DailyToolParamList &
  InviteParamList &
  LibraryParamList &
  NotificationParamList &
  PathParamList &
  PrayerParamList &
  RecitationParamList &
  SessionParamList &
  SettingsParamList &
  StudentDetailParamList;

export type ScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;

type StackType = typeof Stack;

// Types every useNavigation() call.
declare module '@react-navigation/core' {
  interface RootNavigator extends StackType {}
}
