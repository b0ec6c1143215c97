import { CelebrationScreen } from '../../screens/review/CelebrationScreen';
import { PastReviewScreen } from '../../screens/review/PastReviewScreen';
import { ReviewScreen } from '../../screens/review/ReviewScreen';
import { WeekScreen } from '../../screens/week/WeekScreen';
import { Stack } from '../stack';

export type PathParamList = {
  Week: { weekNumber: number };
  Review: { weekNumber: number };
  PastReview: { weekNumber: number };
  Celebration: { weekNumber: number };
};

export const pathRoutes = (
  <>
    <Stack.Screen name="Week" component={WeekScreen} />
    <Stack.Screen name="Review" component={ReviewScreen} />
    <Stack.Screen name="PastReview" component={PastReviewScreen} />
    <Stack.Screen name="Celebration" component={CelebrationScreen} />
  </>
);
