import { StateEditorScreen } from '@/features/states/screens/state-editor-screen';
import { RootStack } from '@/navigation/root-stack';

export const stateRoutes = <RootStack.Screen name="StateEditor" component={StateEditorScreen} />;
