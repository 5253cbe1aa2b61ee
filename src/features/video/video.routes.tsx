import { VideoPlaybackScreen } from '@/features/video/screens/video-playback-screen';
import { darkScreenGroupProps } from '@/navigation/dark-screen';
import { RootStack } from '@/navigation/root-stack';

export const videoRoutes = (
  <RootStack.Group {...darkScreenGroupProps}>
    <RootStack.Screen name="VideoPlayback" component={VideoPlaybackScreen} />
  </RootStack.Group>
);
