import type { ToolParams } from '../types';

export type DailyToolParamList = {
  Tasbih: ToolParams & { dhikrId?: string; targetCount?: number };
  Sunnah: ToolParams;
  Calendar: undefined;
};

export const dailyToolRoutes = <></>;
