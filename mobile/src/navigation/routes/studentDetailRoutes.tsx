import { StudentDetailScreen } from '../../screens/students/StudentDetailScreen';
import { StudentReviewScreen } from '../../screens/students/StudentReviewScreen';
import { TrainerNoteScreen } from '../../screens/students/TrainerNoteScreen';
import { Stack } from '../stack';

export type StudentDetailParamList = {
  StudentDetail: { studentId: string };
  StudentReview: { studentId: string; weekNumber: number };
  TrainerNote: { studentId: string };
};

export const studentDetailRoutes = (
  <>
    <Stack.Screen name="StudentDetail" component={StudentDetailScreen} />
    <Stack.Screen name="StudentReview" component={StudentReviewScreen} />
    <Stack.Screen name="TrainerNote" component={TrainerNoteScreen} />
  </>
);
