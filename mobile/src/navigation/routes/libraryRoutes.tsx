import { DuaScreen } from '../../screens/duas/DuaScreen';
import { DuasScreen } from '../../screens/duas/DuasScreen';
import { HadithScreen } from '../../screens/hadith/HadithScreen';
import { QuranScreen } from '../../screens/quran/QuranScreen';
import { SeerahChapterScreen } from '../../screens/seerah/SeerahChapterScreen';
import { SeerahScreen } from '../../screens/seerah/SeerahScreen';
import { Stack } from '../stack';
import type { ToolParams } from '../types';

export type LibraryParamList = {
  Quran: ToolParams & { surahId?: number };
  Duas: ToolParams;
  Dua: ToolParams & { duaId: string };
  Hadith: ToolParams & { weekNumber?: number };
  Seerah: undefined;
  SeerahChapter: ToolParams & { weekNumber: number };
};

export const libraryRoutes = (
  <>
    <Stack.Screen name="Quran" component={QuranScreen} />
    <Stack.Screen name="Duas" component={DuasScreen} />
    <Stack.Screen name="Dua" component={DuaScreen} />
    {/* With getId, navigate pushes another week's hadith once, also on a double tap. */}
    <Stack.Screen
      name="Hadith"
      component={HadithScreen}
      getId={({ params }) => String(params.weekNumber)}
    />
    <Stack.Screen name="Seerah" component={SeerahScreen} />
    <Stack.Screen name="SeerahChapter" component={SeerahChapterScreen} />
  </>
);
