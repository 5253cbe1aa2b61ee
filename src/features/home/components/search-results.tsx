import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { useAnnouncement } from '@/components/ui/announcement';
import { CardSegment } from '@/components/ui/card';
import { LIST_CONTENT_STYLE } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useQuery } from '@/db/use-query';
import { NoMatchesView } from '@/features/home/components/no-matches-view';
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
    return (
      <NoMatchesView
        title="No matches"
        message="Try another word from a title, description, note, part or bag label."
      />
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
