import type { ToolParams } from '../types';

export type RecitationParamList = {
  RecitationSurahs: undefined;
  Recitation: ToolParams & { surahId: number };
};

export const recitationRoutes = <></>;
