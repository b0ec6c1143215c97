export type AdminParamList = {
  WeekEditor: { weekNumber: number };
};

export const adminRoutes = <></>;
