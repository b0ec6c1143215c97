import { RecitationScreen } from '../../screens/recitation/RecitationScreen';
import { RecitationSurahsScreen } from '../../screens/recitation/RecitationSurahsScreen';
import { Stack } from '../stack';
import type { ToolParams } from '../types';

export type RecitationParamList = {
  RecitationSurahs: undefined;
  Recitation: ToolParams & { surahId: number };
};

export const recitationRoutes = (
  <>
    <Stack.Screen name="RecitationSurahs" component={RecitationSurahsScreen} />
    <Stack.Screen name="Recitation" component={RecitationScreen} />
  </>
);
