export const callRoutes = <></>;
