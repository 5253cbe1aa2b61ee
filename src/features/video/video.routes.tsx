export const videoRoutes = <></>;
