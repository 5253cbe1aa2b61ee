import Camera from 'lucide-react-native/icons/camera';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { EmptyView } from '@/components/ui/status-view';
import { useAppNavigation } from '@/navigation/use-app-navigation';

export function EmptyGuideView({ projectId }: { projectId: string }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Screen
      footer={
        <Button
          label="Photo capture"
          icon={Camera}
          onPress={() => navigation.replace('PhotoCapture', { projectId })}
        />
      }
    >
      <ScreenHeader title="Follow guide" />
      <EmptyView
        icon={ListOrdered}
        title="No steps yet"
        message="Each state that you photograph becomes a step of this guide."
      />
    </Screen>
  );
}
