import { PhotoCaptureScreen } from '@/features/capture/screens/photo-capture-screen';
import { SlotCaptureScreen } from '@/features/capture/screens/slot-capture-screen';
import { darkScreenGroupProps } from '@/navigation/dark-screen';
import { RootStack } from '@/navigation/root-stack';

export const captureRoutes = (
  <RootStack.Group {...darkScreenGroupProps}>
    <RootStack.Screen name="PhotoCapture" component={PhotoCaptureScreen} />
    <RootStack.Screen name="SlotCapture" component={SlotCaptureScreen} />
  </RootStack.Group>
);
