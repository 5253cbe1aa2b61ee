import {
  addFrame,
  createDetector,
  getConfirmedStates,
  getFinalStates
} from '@/features/marker-detection/detector';
import { SAMPLE_INTERVAL_MS } from '@/features/marker-detection/sampling';

import {
  BORDER_PART,
  COVER,
  createHandHeldScenes,
  createReachScenes,
  drawScene,
  HAND,
  repeatScene,
  SCREW,
  type Scene
} from './generated-frames';

const ASSEMBLED = { objects: [COVER, SCREW] };

function scanScenes(scenes: Scene[]) {
  return scenes
    .map((scene, index) => ({ ...drawScene(scene, index), timeMs: index * SAMPLE_INTERVAL_MS }))
    .reduce(addFrame, createDetector());
}

/** Returns the first and last frame index of each interval, as in `0-2 5-7`, for each state. */
function detectFrameRanges(scenes: Scene[]) {
  return getFinalStates(scanScenes(scenes)).map(({ intervals }) =>
    intervals
      .map(({ startMs, endMs }) => `${startMs / SAMPLE_INTERVAL_MS}-${endMs / SAMPLE_INTERVAL_MS}`)
      .join(' ')
  );
}

/** Frames 0-2 show `before`, 3-4 a moving hand and 5-7 `after`. */
function createTransition(before: Scene, after: Scene) {
  return [
    ...repeatScene(before),
    ...createReachScenes(before.objects ?? []),
    ...repeatScene(after)
  ];
}

describe('changes', () => {
  it('starts a state when a part is removed', () => {
    const scenes = createTransition(ASSEMBLED, { objects: [SCREW] });

    expect(detectFrameRanges(scenes)).toEqual(['0-2', '5-7']);
  });

  it('detects a part that covers under 0.5% of the frame', () => {
    const scenes = createTransition(ASSEMBLED, { objects: [COVER] });

    expect(detectFrameRanges(scenes)).toEqual(['0-2', '5-7']);
  });

  it('detects a part that is one analyzed pixel thick', () => {
    const wire = { ...COVER, x: 56, y: 60, width: 10, height: 2 };

    const scenes = createTransition({ objects: [wire, COVER] }, { objects: [COVER] });

    expect(detectFrameRanges(scenes)).toEqual(['0-2', '5-7']);
  });

  it('detects a part that differs from its background only in color', () => {
    const before: Scene = { objects: [{ ...SCREW, x: 40, y: 26, color: [65, 40, 10] }, COVER] };

    const scenes = createTransition(before, { objects: [COVER] });

    expect(detectFrameRanges(scenes)).toEqual(['0-2', '5-7']);
  });

  it('detects a change that happens between two frames', () => {
    const scenes = [...repeatScene(ASSEMBLED), ...repeatScene({ objects: [SCREW] })];

    expect(detectFrameRanges(scenes)).toEqual(['0-2', '3-5']);
  });

  it('starts a state when an earlier state recurs', () => {
    const scenes = [
      ...createTransition(ASSEMBLED, { objects: [SCREW] }),
      ...repeatScene(ASSEMBLED)
    ];

    expect(detectFrameRanges(scenes)).toEqual(['0-2', '5-7', '8-10']);
  });

  it('detects a change in portrait frames', () => {
    const scenes = createTransition(ASSEMBLED, { objects: [COVER] }).map(scene => ({
      ...scene,
      isPortrait: true
    }));

    expect(detectFrameRanges(scenes)).toEqual(['0-2', '5-7']);
  });

  it('continues when the orientation changes between segments', () => {
    const scenes = createTransition(ASSEMBLED, { objects: [SCREW], isPortrait: true });

    expect(detectFrameRanges(scenes)).toEqual(['0-2', '5-7']);
  });
});

describe('disturbances', () => {
  it.each<[string, Scene]>([
    ['a hand that changes nothing', {}],
    ['an exposure step', { gain: 1.25 }],
    ['a soft shadow', { shadowX: 60 }],
    ['a camera bump', { cameraOffset: { x: 5, y: -4 } }],
    ['a loss of focus', { blurRadius: 3 }],
    ['a nudge of the workpiece', { objects: [{ ...COVER, x: COVER.x + 2 }, SCREW] }]
  ])('keeps the state after %s', (_, disturbance) => {
    const scenes = createTransition(ASSEMBLED, { ...ASSEMBLED, ...disturbance });

    expect(detectFrameRanges(scenes)).toEqual(['0-2 5-7']);
  });
});

describe('changes at the border', () => {
  it('drops a resting hand', () => {
    const scenes = [ASSEMBLED, { objects: [HAND, COVER, SCREW] }, { objects: [SCREW] }].flatMap(
      scene => repeatScene(scene)
    );

    expect(detectFrameRanges(scenes)).toEqual(['0-2', '6-8']);
  });

  it('drops a hand that rests twice without moving its arm', () => {
    const scenes = [[COVER], [HAND, COVER], [{ ...HAND, y: 55 }, COVER], []].flatMap(objects =>
      repeatScene({ objects })
    );

    expect(detectFrameRanges(scenes)).toEqual(['0-2', '9-11']);
  });

  it('keeps a change that persists past a resting hand', () => {
    const scenes = [[BORDER_PART, COVER], [COVER], [HAND, COVER], []].flatMap(objects =>
      repeatScene({ objects })
    );

    expect(detectFrameRanges(scenes)).toEqual(['0-2', '3-5', '9-11']);
  });

  it('keeps a large change near the border that later reverts', () => {
    const largeCover = { ...COVER, x: 10, y: 10, width: 60, height: 70 };

    const scenes = [[], [largeCover], []].flatMap(objects => repeatScene({ objects }));

    expect(detectFrameRanges(scenes)).toEqual(['0-2', '3-5', '6-8']);
  });

  it('withholds a change that may still revert', () => {
    const scenes = [...createTransition({ objects: [BORDER_PART] }, {}), ...createReachScenes([])];

    expect(getConfirmedStates(scanScenes(scenes))).toHaveLength(1);
  });

  it('confirms a change that has lasted for 30 seconds', () => {
    const scenes = [
      ...createTransition({ objects: [BORDER_PART] }, {}),
      ...createReachScenes([], 40),
      ...createTransition({}, {})
    ];

    expect(getConfirmedStates(scanScenes(scenes))).toHaveLength(2);
  });
});

describe('marker time', () => {
  it('lies midway between the two sharpest consecutive frames', () => {
    const blurred = { ...ASSEMBLED, blurRadius: 2 };

    const [state] = getFinalStates(scanScenes([blurred, blurred, ASSEMBLED, ASSEMBLED, blurred]));

    expect(state.timeMs).toBe(2.5 * SAMPLE_INTERVAL_MS);
  });
});

describe('videos without stable intervals', () => {
  it.each<[string, Scene[]]>([
    ['a hand-held video', createHandHeldScenes(12)],
    ['a video with slight camera shake', createHandHeldScenes(12, 1)],
    [
      'a hand-held video with two equal frames',
      [...createHandHeldScenes(5), ...repeatScene(ASSEMBLED, 2), ...createHandHeldScenes(5)]
    ],
    ['a black video', repeatScene({ gain: 0 }, 6)],
    ['a single frame', [ASSEMBLED]]
  ])('finds no state in %s', (_, scenes) => {
    expect(detectFrameRanges(scenes)).toEqual([]);
  });
});
