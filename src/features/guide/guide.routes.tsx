import { GuideScreen } from '@/features/guide/screens/guide-screen';
import { OverlayCameraScreen } from '@/features/guide/screens/overlay-camera-screen';
import { darkScreenGroupProps } from '@/navigation/dark-screen';
import { RootStack } from '@/navigation/root-stack';

export const guideRoutes = (
  <>
    <RootStack.Screen name="Guide" component={GuideScreen} />
    <RootStack.Group {...darkScreenGroupProps}>
      <RootStack.Screen name="OverlayCamera" component={OverlayCameraScreen} />
    </RootStack.Group>
  </>
);
