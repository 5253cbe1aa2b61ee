export const homeRoutes = <></>;
