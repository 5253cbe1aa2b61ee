import { AllPartsScreen } from '@/features/home/screens/all-parts-screen';
import { ChooseCoverScreen } from '@/features/home/screens/choose-cover-screen';
import { ProjectScreen } from '@/features/home/screens/project-screen';
import { ProjectsScreen } from '@/features/home/screens/projects-screen';
import { RootStack } from '@/navigation/root-stack';

export const homeRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Projects" component={ProjectsScreen} options={{ headerShown: false }} />
    <RootStack.Screen name="Project" component={ProjectScreen} />
    <RootStack.Screen
      name="ChooseCover"
      component={ChooseCoverScreen}
      options={{ title: 'Choose cover' }}
    />
    <RootStack.Screen name="AllParts" component={AllPartsScreen} options={{ title: 'All parts' }} />
  </RootStack.Group>
);
