import { scanVideoForMarkers } from '@/features/marker-detection/marker-scan.service';
import { SAMPLE_INTERVAL_MS } from '@/features/marker-detection/sampling';
import { AbortError } from '@/lib/long-task';

import {
  COVER,
  createHandHeldScenes,
  createReachScenes,
  drawScene,
  repeatScene,
  SCREW
} from './generated-frames';

/** Three states of 6,400 ms, which is one batch each. */
const TEARDOWN_IMAGES = [[COVER, SCREW], [SCREW], []]
  .flatMap(objects => [...repeatScene({ objects }, 5), ...createReachScenes(objects, 3)])
  .map(drawScene);

function createScanOptions(images = TEARDOWN_IMAGES) {
  return {
    durationMs: images.length * SAMPLE_INTERVAL_MS,
    markerTimesMs: [],
    readFrames: jest.fn(async (timesMs: number[]) =>
      timesMs.map(timeMs => ({ ...images[Math.floor(timeMs / SAMPLE_INTERVAL_MS)], timeMs }))
    )
  };
}

function matchStatesStartingAt(...startTimesMs: number[]) {
  return startTimesMs.map(startMs => ({ intervals: [{ startMs }] }));
}

it('suggests one marker per state', async () => {
  const result = await scanVideoForMarkers(createScanOptions());

  expect(result).toMatchObject({
    outcome: 'completed',
    suggestions: matchStatesStartingAt(400, 6800, 13_200)
  });
});

it('suggests no marker for a state that has one', async () => {
  const result = await scanVideoForMarkers({ ...createScanOptions(), markerTimesMs: [8000] });

  expect(result.suggestions).toMatchObject(matchStatesStartingAt(400, 13_200));
});

it('completes without suggestions when every state has a marker', async () => {
  const markerTimesMs = [1000, 8000, 14_000];

  const result = await scanVideoForMarkers({ ...createScanOptions(), markerTimesMs });

  expect(result).toEqual({ outcome: 'completed', suggestions: [] });
});

it('reports that a hand-held video has no stable intervals', async () => {
  const result = await scanVideoForMarkers(
    createScanOptions(createHandHeldScenes(8).map(drawScene))
  );

  expect(result).toEqual({ outcome: 'no-stable-intervals', suggestions: [] });
});

it('reports that a video shorter than one sample interval has no stable intervals', async () => {
  const result = await scanVideoForMarkers({ ...createScanOptions(), durationMs: 300 });

  expect(result.outcome).toBe('no-stable-intervals');
});

it('decodes at most 1.25 frames per second, in batches', async () => {
  const options = { ...createScanOptions(), durationMs: 10_000 };

  await scanVideoForMarkers(options);

  expect(options.readFrames.mock.calls.map(([timesMs]) => timesMs.length)).toEqual([8, 4]);
});

it('reports progress after each batch', async () => {
  const onProgress = jest.fn();

  await scanVideoForMarkers({ ...createScanOptions(), onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
});

it('reports suggestions while it runs', async () => {
  const onSuggestions = jest.fn();

  await scanVideoForMarkers({ ...createScanOptions(), onSuggestions });

  expect(onSuggestions.mock.calls.map(([suggestions]) => suggestions.length)).toEqual([1, 2, 3]);
});

it('keeps its suggestions when it is cancelled', async () => {
  const controller = new AbortController();

  const result = await scanVideoForMarkers({
    ...createScanOptions(),
    signal: controller.signal,
    onSuggestions: () => controller.abort()
  });

  expect(result).toMatchObject({ outcome: 'cancelled', suggestions: matchStatesStartingAt(400) });
});

it('resolves as cancelled when cancellation rejects the batch in progress', async () => {
  const controller = new AbortController();
  const options = { ...createScanOptions(), signal: controller.signal };
  options.readFrames.mockImplementation(async () => {
    controller.abort();
    throw new AbortError();
  });

  const result = await scanVideoForMarkers(options);

  expect(result.outcome).toBe('cancelled');
});

it('continues past frames that fail to decode', async () => {
  const options = createScanOptions();
  options.readFrames.mockResolvedValueOnce([]);

  const result = await scanVideoForMarkers(options);

  expect(result.suggestions).toMatchObject(matchStatesStartingAt(6800, 13_200));
});

it('rejects when no frame decodes', async () => {
  const options = createScanOptions();
  options.readFrames.mockResolvedValue([]);

  await expect(scanVideoForMarkers(options)).rejects.toThrow('decoded no frame');
});

it('rejects with the error of the frame source', async () => {
  const options = createScanOptions();
  options.readFrames.mockRejectedValue(new Error('Decoder failure'));

  await expect(scanVideoForMarkers(options)).rejects.toThrow('Decoder failure');
});
