export const careRoutes = <></>;
