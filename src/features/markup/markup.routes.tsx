import { MarkupEditorScreen } from '@/features/markup/screens/markup-editor-screen';
import { PhotoViewerScreen } from '@/features/markup/screens/photo-viewer-screen';
import { darkScreenGroupProps } from '@/navigation/dark-screen';
import { RootStack } from '@/navigation/root-stack';

export const markupRoutes = (
  <RootStack.Group {...darkScreenGroupProps}>
    {/* The edge swipe of iOS would interrupt a mark that is drawn from the photo's edge. */}
    <RootStack.Screen
      name="MarkupEditor"
      component={MarkupEditorScreen}
      options={{ gestureEnabled: false }}
    />
    <RootStack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
  </RootStack.Group>
);
