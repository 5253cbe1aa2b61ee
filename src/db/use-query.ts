import { NavigationContext } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { use, useState, useSyncExternalStore } from 'react';
import { shallow as isShallowEqual } from 'zustand/vanilla/shallow';

import { useAppServices } from '@/db/app-services';
import type { Database } from '@/platform/services/database';

type QueryArgument = string | number | boolean | null | undefined;

interface SnapshotRequest<TResult> {
  keys: unknown[];
  commitCount: number;
  isFocused: boolean;
  runQuery: () => TResult;
}

function createSnapshotReader<TResult>(): (request: SnapshotRequest<TResult>) => TResult {
  let cached: { keys: unknown[]; commitCount: number; result: TResult } | undefined;

  return ({ keys, commitCount, isFocused, runQuery }) => {
    const needsRefresh = isFocused && cached?.commitCount !== commitCount;
    if (cached && isShallowEqual(cached.keys, keys) && !needsRefresh) {
      return cached.result;
    }
    const freshResult = runQuery();
    // An equal result keeps its identity, so a commit renders only the components it affects.
    const result = cached && isDeepEqual(cached.result, freshResult) ? cached.result : freshResult;
    cached = { keys, commitCount, result };
    return result;
  };
}

/**
 * Returns `query(database, ...args)` and refreshes it once per commit while the screen is focused.
 * The result may contain primitives, dates, arrays and plain objects, but no `Map` or `Set`.
 */
export function useQuery<TArgs extends QueryArgument[], TResult>(
  query: (database: Database, ...args: TArgs) => TResult,
  ...args: TArgs
): TResult {
  const { store } = useAppServices();
  // Undefined in a portal, such as a sheet, which is visible whenever it is mounted.
  const navigation = use(NavigationContext);
  const [readSnapshot] = useState(() => createSnapshotReader<TResult>());

  function subscribeToChanges(listener: () => void): () => void {
    const removeCommitListener = store.addCommitListener(listener);
    const removeFocusListener = navigation?.addListener('focus', listener);
    return () => {
      removeCommitListener();
      removeFocusListener?.();
    };
  }

  return useSyncExternalStore(subscribeToChanges, () =>
    readSnapshot({
      keys: [query, ...args],
      commitCount: store.getCommitCount(),
      isFocused: navigation?.isFocused() ?? true,
      runQuery: () => query(store.database, ...args)
    })
  );
}
