import { PrintGuideScreen } from '@/features/print/screens/print-guide-screen';
import { RootStack } from '@/navigation/root-stack';

export const printRoutes = (
  <RootStack.Screen
    name="PrintGuide"
    component={PrintGuideScreen}
    options={{ title: 'Printable guide' }}
  />
);
