import { RecordSessionScreen } from '@/features/recording/screens/record-session-screen';
import { SourceVideosScreen } from '@/features/recording/screens/source-videos-screen';
import { darkScreenGroupProps } from '@/navigation/dark-screen';
import { RootStack } from '@/navigation/root-stack';

export const recordingRoutes = (
  <>
    <RootStack.Screen name="SourceVideos" component={SourceVideosScreen} />
    <RootStack.Group {...darkScreenGroupProps}>
      <RootStack.Screen name="RecordSession" component={RecordSessionScreen} />
    </RootStack.Group>
  </>
);
