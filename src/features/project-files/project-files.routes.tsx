import { ImportProjectScreen } from '@/features/project-files/screens/import-project-screen';
import { RootStack } from '@/navigation/root-stack';

export const projectFileRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="ImportProject" component={ImportProjectScreen} />
  </RootStack.Group>
);
