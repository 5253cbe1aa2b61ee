import { createTestVideo, type VideoScript } from '@tests/support/test-videos';

import type { FakeStorage } from './fake-storage';

interface RecordingOptions {
  uri: string;
  script: Partial<VideoScript>;
  startLatencyMs: number;
}

export type FakeRecording = ReturnType<typeof startFakeRecording>;

/** A recording in progress. Its duration follows `Date.now()`, so fake timers control it. */
export function startFakeRecording(storage: FakeStorage, options: RecordingOptions) {
  const { uri, script, startLatencyMs } = options;
  let recordedMs = -startLatencyMs;
  let resumedAtMs: number | null = Date.now();

  function getDurationMs() {
    return recordedMs + (resumedAtMs === null ? 0 : Date.now() - resumedAtMs);
  }

  /** Returns true when the file on disk is playable. */
  function writeFile(isPlayable: boolean) {
    const durationMs = getDurationMs();
    const bytes = createTestVideo({ durationMs, ...script });
    const isComplete = isPlayable && durationMs > 0;

    return storage.writeAvailableBytes(uri, isComplete ? bytes : bytes.slice(0, 16)) && isComplete;
  }

  writeFile(false);

  return {
    uri,
    writeFile,
    get isPaused() {
      return resumedAtMs === null;
    },
    togglePause() {
      recordedMs = getDurationMs();
      resumedAtMs = resumedAtMs === null ? Date.now() : null;
    }
  };
}
