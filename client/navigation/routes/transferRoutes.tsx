export const transferRoutes = <></>;
