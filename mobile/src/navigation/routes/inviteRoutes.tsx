export type InviteParamList = {
  InviteParent: undefined;
};

export const inviteRoutes = <></>;
