import type { ToolParams } from '../types';

export type PrayerParamList = {
  Prayer: ToolParams;
  Qibla: undefined;
};

export const prayerRoutes = <></>;
