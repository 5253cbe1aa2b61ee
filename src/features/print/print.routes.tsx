export const printRoutes = <></>;
