export interface TaskProgress {
  completedCount: number;
  totalCount: number;
}

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}

export class AbortError extends Error {
  override readonly name = 'AbortError';
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AbortError('The task was aborted by its signal');
  }
}

/** Lets input and rendering run, which awaiting a resolved promise does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Maps `items` one at a time. Between items it reports progress, yields and checks `signal`. */
export async function mapSequentially<TItem, TResult>(
  items: readonly TItem[],
  mapItem: (item: TItem, index: number) => Promise<TResult>,
  { signal, onProgress }: TaskOptions = {}
): Promise<TResult[]> {
  const results: TResult[] = [];
  onProgress?.({ completedCount: 0, totalCount: items.length });
  for (const [index, item] of items.entries()) {
    if (index > 0) {
      await yieldToEventLoop();
    }
    throwIfAborted(signal);
    results.push(await mapItem(item, index));
    onProgress?.({ completedCount: results.length, totalCount: items.length });
  }
  throwIfAborted(signal);
  return results;
}
