export const projectFileRoutes = <></>;
