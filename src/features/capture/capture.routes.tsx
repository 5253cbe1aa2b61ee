export const captureRoutes = <></>;
