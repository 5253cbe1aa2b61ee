import { SourceVideosScreen } from '@/features/recording/screens/source-videos-screen';
import { RootStack } from '@/navigation/root-stack';

export const recordingRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="SourceVideos" component={SourceVideosScreen} />
  </RootStack.Group>
);
