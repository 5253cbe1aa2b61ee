import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ScrollScreen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { APP_VERSION } from '@/features/settings/app-version';
import { SafetyNotice } from '@/features/settings/components/safety-notice';
import { StatementList } from '@/features/settings/components/statement-list';
import type { ScreenProps } from '@/navigation/root-stack';

const APP_ICON: number = require('../../../../assets/images/icon.png');

const PRIVACY_STATEMENTS = [
  {
    icon: Smartphone,
    title: 'Your photos, videos and notes',
    body: 'They are kept in Putback’s private storage. There is no account, tracking or advertising, and the app never uses the internet.'
  },
  {
    icon: CloudOff,
    title: 'Nothing is backed up',
    body: 'Uninstalling Putback or losing this phone removes your projects. Export a project to keep a copy.'
  },
  {
    icon: LockOpen,
    title: 'Only what you export leaves',
    body: 'An exported file holds photos and notes, never videos. It is not encrypted.'
  }
];

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <ScrollScreen>
      <View className="items-center py-3">
        <Image source={APP_ICON} alt="" style={styles.appIcon} />
        <Text role="heading" variant="title" className="mt-3">
          Putback
        </Text>
        <Text tone="muted" className="text-center">
          Take it apart, put it back.
        </Text>
        <Text variant="small" tone="muted" className="mt-1">
          Version {APP_VERSION}
        </Text>
      </View>
      <SectionHeader title="Safety notice" />
      <Card className="p-3.5">
        <SafetyNotice />
      </Card>
      <SectionHeader title="What stays on this phone" className="mt-3" />
      <Card className="p-3.5">
        <StatementList statements={PRIVACY_STATEMENTS} />
      </Card>
      <Card className="mt-6">
        <ListRow
          title="Open-source licences"
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ appIcon: { width: 72, height: 72, borderRadius: 16 } });
