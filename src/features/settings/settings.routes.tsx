import { AboutScreen } from '@/features/settings/screens/about-screen';
import { LicensesScreen } from '@/features/settings/screens/licenses-screen';
import { SettingsScreen } from '@/features/settings/screens/settings-screen';
import { RootStack } from '@/navigation/root-stack';

export const settingsRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="About" component={AboutScreen} />
    <RootStack.Screen
      name="Licenses"
      component={LicensesScreen}
      options={{ title: 'Open-source licences' }}
    />
  </RootStack.Group>
);
