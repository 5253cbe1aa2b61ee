export const videoReviewRoutes = <></>;
