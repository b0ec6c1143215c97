import { ChapterEditorScreen } from '../../screens/admin/ChapterEditorScreen';
import { HadithEditorScreen } from '../../screens/admin/HadithEditorScreen';
import { OverviewEditorScreen } from '../../screens/admin/OverviewEditorScreen';
import { PracticeEditorScreen } from '../../screens/admin/PracticeEditorScreen';
import { TrainerApprovalScreen } from '../../screens/admin/TrainerApprovalScreen';
import { TrainerDetailScreen } from '../../screens/admin/TrainerDetailScreen';
import { WeekEditorScreen } from '../../screens/admin/WeekEditorScreen';
import { WeekPreviewScreen } from '../../screens/admin/WeekPreviewScreen';
import { Stack } from '../stack';

export type AdminParamList = {
  WeekEditor: { weekNumber: number };
  WeekPreview: { weekNumber: number };
  OverviewEditor: { weekNumber: number };
  HadithEditor: { weekNumber: number };
  ChapterEditor: { weekNumber: number };
  /** Without `practiceId` the screen creates a practice on `dayIndex`. */
  PracticeEditor: { weekNumber: number; dayIndex: number; practiceId?: number };
  TrainerApproval: undefined;
  TrainerDetail: { trainerId: string };
};

export const adminRoutes = (
  <>
    <Stack.Screen name="WeekEditor" component={WeekEditorScreen} />
    <Stack.Screen name="WeekPreview" component={WeekPreviewScreen} />
    <Stack.Screen name="OverviewEditor" component={OverviewEditorScreen} />
    <Stack.Screen name="HadithEditor" component={HadithEditorScreen} />
    <Stack.Screen name="ChapterEditor" component={ChapterEditorScreen} />
    <Stack.Screen name="PracticeEditor" component={PracticeEditorScreen} />
    <Stack.Screen name="TrainerApproval" component={TrainerApprovalScreen} />
    <Stack.Screen name="TrainerDetail" component={TrainerDetailScreen} />
  </>
);
