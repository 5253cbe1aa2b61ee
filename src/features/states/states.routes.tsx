export const stateRoutes = <></>;
