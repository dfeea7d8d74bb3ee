export const trackingRoutes = <></>;
