import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { LIST_CONTENT_STYLE } from '@/components/ui/screen';
import { MoveStateSheet } from '@/features/home/components/move-state-sheet';
import { StateRow } from '@/features/home/components/state-row';
import { useStateMover } from '@/features/home/hooks/use-state-mover';
import type { StateSummary } from '@/features/home/state-list.repository';

interface StateListProps {
  projectId: string;
  states: StateSummary[];
  header: ReactElement;
  emptyView: ReactElement;
}

export function StateList({ projectId, states, header, emptyView }: StateListProps): ReactElement {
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
            stateCount={states.length}
            onMove={moveState}
            onChoosePosition={setStateToMove}
          />
        )}
        onReorder={({ from, to }) => moveState(states[from], to)}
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
          stateCount={states.length}
          onMove={moveState}
          onClose={() => setStateToMove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { ...LIST_CONTENT_STYLE, flexGrow: 1 } });
