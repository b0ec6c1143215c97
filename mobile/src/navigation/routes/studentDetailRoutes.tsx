import { StudentDetailScreen } from '../../screens/students/StudentDetailScreen';
import { StudentReviewScreen } from '../../screens/students/StudentReviewScreen';
import { TrainerNoteScreen } from '../../screens/students/TrainerNoteScreen';
import { Stack } from '../stack';

export type StudentDetailParamList = {
  StudentDetail: { studentId: string };
  StudentReview: { studentId: string; weekNumber: number };
  TrainerNote: { studentId: string };
};

// With getId, a notification about another student or week opens a screen of its own.
export const studentDetailRoutes = (
  <>
    <Stack.Screen
      name="StudentDetail"
      component={StudentDetailScreen}
      getId={({ params }) => params.studentId}
    />
    <Stack.Screen
      name="StudentReview"
      component={StudentReviewScreen}
      getId={({ params }) => `${params.studentId}:${params.weekNumber}`}
    />
    <Stack.Screen name="TrainerNote" component={TrainerNoteScreen} />
  </>
);
