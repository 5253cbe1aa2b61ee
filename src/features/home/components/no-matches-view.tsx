import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { StatusMessage } from '@/components/ui/status-view';

/** At the top of its parent, because the keyboard covers the centre of the screen. */
export function NoMatchesView(props: { title: string; message: string }): ReactElement {
  return (
    <ScrollView keyboardDismissMode="on-drag">
      <StatusMessage icon={SearchX} {...props} />
    </ScrollView>
  );
}
