export type SessionParamList = {
  SlotPicker: { sessionId?: string };
  SessionDetail: { sessionId: string };
};

export const bookingRoutes = <></>;

export const agendaRoutes = <></>;
