import type { ReactElement } from 'react';

import { captureRoutes } from '@/features/capture/capture.routes';
import { guideRoutes } from '@/features/guide/guide.routes';
import { homeRoutes } from '@/features/home/home.routes';
import { markupRoutes } from '@/features/markup/markup.routes';
import { printRoutes } from '@/features/print/print.routes';
import { projectFileRoutes } from '@/features/project-files/project-files.routes';
import { recordingRoutes } from '@/features/recording/recording.routes';
import { settingsRoutes } from '@/features/settings/settings.routes';
import { stateRoutes } from '@/features/states/states.routes';
import { videoReviewRoutes } from '@/features/video-review/video-review.routes';
import { videoRoutes } from '@/features/video/video.routes';
import { RootStack } from '@/navigation/root-stack';
import { getScreenOptions } from '@/navigation/screen-options';
import { useScopedColorScheme } from '@/theme/color-scheme';

export function RootNavigator(): ReactElement {
  const colorScheme = useScopedColorScheme();

  return (
    <RootStack.Navigator initialRouteName="Projects" screenOptions={getScreenOptions(colorScheme)}>
      {captureRoutes}
      {guideRoutes}
      {homeRoutes}
      {markupRoutes}
      {printRoutes}
      {projectFileRoutes}
      {recordingRoutes}
      {settingsRoutes}
      {stateRoutes}
      {videoReviewRoutes}
      {videoRoutes}
    </RootStack.Navigator>
  );
}
