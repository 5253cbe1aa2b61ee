export const markupRoutes = <></>;
