import type { ToolParams } from '../types';

export type LibraryParamList = {
  Quran: ToolParams & { surahId?: number };
  Duas: ToolParams;
  Dua: ToolParams & { duaId: string };
  Hadith: ToolParams & { weekNumber?: number };
  Seerah: undefined;
  SeerahChapter: ToolParams & { weekNumber: number };
};

export const libraryRoutes = <></>;
