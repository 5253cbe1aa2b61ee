import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { END_REACHED_THRESHOLD, useRowLimit } from '@/components/hooks/use-row-limit';
import { LIST_CONTENT_STYLE } from '@/components/ui/screen';
import { useQuery } from '@/db/use-query';
import { MoveStateSheet } from '@/features/home/components/move-state-sheet';
import { StateRow } from '@/features/home/components/state-row';
import { useStateMover } from '@/features/home/hooks/use-state-mover';
import { getStateSummaries, type StateSummary } from '@/features/home/state-list.repository';

interface StateListProps {
  projectId: string;
  stateCount: number;
  header: ReactElement;
  emptyView: ReactElement;
}

export function StateList({
  projectId,
  stateCount,
  header,
  emptyView
}: StateListProps): ReactElement {
  const { rowLimit, loadMoreRows } = useRowLimit();
  const states = useQuery(getStateSummaries, projectId, rowLimit);
  const [stateToMove, setStateToMove] = useState<StateSummary | null>(null);
  const moveState = useStateMover();
  // Excludes the gutters, where the system's back gesture starts.
  const [panGesture] = useState(() =>
    Gesture.Pan().hitSlop({ horizontal: -LIST_CONTENT_STYLE.paddingHorizontal })
  );

  return (
    <>
      <ReorderableList
        data={states}
        keyExtractor={state => state.id}
        renderItem={({ item }) => (
          <StateRow
            projectId={projectId}
            state={item}
            stateCount={stateCount}
            onMove={moveState}
            onChoosePosition={setStateToMove}
          />
        )}
        onReorder={({ from, to }) => moveState(states[from], to)}
        onEndReached={() => loadMoreRows(states.length)}
        onEndReachedThreshold={END_REACHED_THRESHOLD}
        panGesture={panGesture}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyView}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
      {stateToMove && (
        <MoveStateSheet
          state={stateToMove}
          stateCount={stateCount}
          onMove={moveState}
          onClose={() => setStateToMove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { ...LIST_CONTENT_STYLE, flexGrow: 1 } });
