export const recordingRoutes = <></>;
