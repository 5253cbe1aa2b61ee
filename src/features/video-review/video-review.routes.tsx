import { VideoReviewScreen } from '@/features/video-review/screens/video-review-screen';
import { darkScreenGroupProps } from '@/navigation/dark-screen';
import { RootStack } from '@/navigation/root-stack';

export const videoReviewRoutes = (
  <RootStack.Group {...darkScreenGroupProps}>
    <RootStack.Screen name="VideoReview" component={VideoReviewScreen} />
  </RootStack.Group>
);
