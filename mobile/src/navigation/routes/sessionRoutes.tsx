import type { LocalDate } from '@faseela/domain';
import { SessionDetailScreen } from '../../screens/agenda/SessionDetailScreen';
import { SlotPickerScreen } from '../../screens/sessions/SlotPickerScreen';
import { Stack } from '../stack';

export type SessionParamList = {
  /** `sessionId` is the session to move; `weekStart` is the Monday of the week to show first. */
  SlotPicker: { sessionId?: string; weekStart?: LocalDate };
  SessionDetail: { sessionId: string };
};

export const bookingRoutes = <Stack.Screen name="SlotPicker" component={SlotPickerScreen} />;

export const agendaRoutes = <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />;
