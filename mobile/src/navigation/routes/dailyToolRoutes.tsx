import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import { SunnahScreen } from '../../screens/sunnah/SunnahScreen';
import { TasbihScreen } from '../../screens/tasbih/TasbihScreen';
import { Stack } from '../stack';
import type { ToolParams } from '../types';

export type DailyToolParamList = {
  Tasbih: ToolParams & { dhikrId?: string; targetCount?: number };
  Sunnah: ToolParams;
  Calendar: undefined;
};

export const dailyToolRoutes = (
  <>
    <Stack.Screen name="Tasbih" component={TasbihScreen} />
    <Stack.Screen name="Sunnah" component={SunnahScreen} />
    <Stack.Screen name="Calendar" component={CalendarScreen} />
  </>
);
