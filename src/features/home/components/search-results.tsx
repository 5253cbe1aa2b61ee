import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcement';
import { CardSegment } from '@/components/ui/card';
import { LIST_CONTENT_STYLE } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { StatusMessage } from '@/components/ui/status-view';
import { Text } from '@/components/ui/text';
import { useQuery } from '@/db/use-query';
import { SearchResultRow } from '@/features/home/components/search-result-row';
import {
  MAX_STATE_MATCH_COUNT,
  searchProjects,
  searchStates
} from '@/features/home/search.repository';
import { formatCount } from '@/lib/text';

export function SearchResults({ query }: { query: string }): ReactElement {
  const projectMatches = useQuery(searchProjects, query);
  const stateMatches = useQuery(searchStates, query);
  const matches = [...projectMatches, ...stateMatches];
  const isTruncated = stateMatches.length === MAX_STATE_MATCH_COUNT;
  const summary = `${isTruncated ? 'First ' : ''}${formatCount(matches.length, 'result')}`;
  useAnnouncement(summary);

  if (matches.length === 0) {
    // At the top, because the keyboard covers the centre of the screen.
    return (
      <ScrollView keyboardDismissMode="on-drag">
        <StatusMessage
          icon={SearchX}
          title="No matches"
          message="Try another word from a title, description, note, part or bag label."
        />
      </ScrollView>
    );
  }

  return (
    <FlashList
      // A new query starts at the top of its results.
      key={query}
      data={matches}
      keyExtractor={match => match.id}
      renderItem={({ item, index }) => (
        <CardSegment index={index} count={matches.length}>
          <SearchResultRow match={item} />
        </CardSegment>
      )}
      ListHeaderComponent={<SectionHeader title={summary} className="mt-0" />}
      ListFooterComponent={
        isTruncated ? (
          <Text variant="small" tone="muted" className="pt-4 text-center">
            Add another word to narrow the results.
          </Text>
        ) : null
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
