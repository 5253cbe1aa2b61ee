import type { ReactElement } from 'react';

import { Card, Divider } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ScrollScreen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SwitchRow } from '@/components/ui/switch-row';
import { APP_VERSION } from '@/features/settings/app-version';
import { StorageCard } from '@/features/settings/components/storage-card';
import { useVideoDefaults } from '@/features/settings/hooks/use-video-defaults';
import type { ScreenProps } from '@/navigation/root-stack';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const videoDefaults = useVideoDefaults();

  return (
    <ScrollScreen>
      <SectionHeader title="Video" className="mt-0" />
      <Card>
        <SwitchRow
          label="Record audio by default"
          description="You can change it before each recording"
          value={videoDefaults.audioDefault}
          onChange={videoDefaults.changeAudioDefault}
        />
        <Divider />
        <SwitchRow
          label="Sharpen frames by default"
          description="Use the clearest frame near each marker"
          value={videoDefaults.sharpenDefault}
          onChange={videoDefaults.changeSharpenDefault}
        />
      </Card>
      <SectionHeader title="Storage" className="mt-3" />
      <StorageCard />
      <SectionHeader title="Putback" className="mt-3" />
      <Card>
        <ListRow
          aria-label="About / safety notice"
          title="About / safety notice"
          subtitle={`Version ${APP_VERSION}`}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </ScrollScreen>
  );
}
