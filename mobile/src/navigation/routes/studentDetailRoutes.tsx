export type StudentDetailParamList = {
  StudentDetail: { studentId: string };
};

export const studentDetailRoutes = <></>;
