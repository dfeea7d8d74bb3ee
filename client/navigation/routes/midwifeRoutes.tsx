export const midwifeRoutes = <></>;
