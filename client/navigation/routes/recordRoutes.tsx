export const recordRoutes = <></>;
