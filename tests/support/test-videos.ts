import type { Size } from '@/lib/image-size';

import { drawImage, fillRectangle } from './canvas-kit';

export interface VideoScript extends Size {
  durationMs: number;
  /** With null, the file states no rate and has 30 frames a second. */
  frameRate: number | null;
  hasAudio: boolean;
  /** The frames that contain these times are sharper than every other frame. */
  sharpTimesMs: number[];
  /** The picture changes at each of these times and then stays the same. */
  sceneChangeTimesMs: number[];
  /** Within these intervals, every frame differs from the one before it. */
  motionIntervals: { startMs: number; endMs: number }[];
  /** The frames that contain these times fail to decode. */
  undecodableTimesMs: number[];
}

const DEFAULT_SCRIPT: VideoScript = {
  width: 640,
  height: 360,
  durationMs: 60_000,
  frameRate: 30,
  hasAudio: false,
  sharpTimesMs: [],
  sceneChangeTimesMs: [],
  motionIntervals: [],
  undecodableTimesMs: []
};

const CELLS_PER_EDGE = 8;

function createBox(type: string, ...contents: Buffer[]) {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...contents]);
  box.writeUInt32BE(box.length);

  return box;
}

function createTrackBox(handlerType: string) {
  const handler = createBox('hdlr', Buffer.alloc(8), Buffer.from(handlerType), Buffer.alloc(13));

  return createBox('trak', createBox('mdia', handler));
}

/** Returns an MP4 container with real track handlers, whose media data is the script as JSON. */
export function createTestVideo(overrides: Partial<VideoScript> = {}) {
  const script = { ...DEFAULT_SCRIPT, ...overrides };
  const handlerTypes = script.hasAudio ? ['vide', 'soun'] : ['vide'];

  return new Uint8Array(
    Buffer.concat([
      createBox('ftyp', Buffer.from('isom'), Buffer.alloc(4)),
      createBox('moov', ...handlerTypes.map(createTrackBox)),
      createBox('mdat', Buffer.from(JSON.stringify(script)))
    ])
  );
}

/** Throws unless `bytes` is a whole file from `createTestVideo`. */
export function parseVideoScript(bytes: Uint8Array): VideoScript {
  const [, json] = Buffer.from(bytes).toString('latin1').split('mdat');
  if (!json?.endsWith('}')) {
    throw new Error(`Not a playable video: ${bytes.length} bytes`);
  }

  return JSON.parse(json);
}

function getFrameIndex(script: VideoScript, timeMs: number) {
  return Math.floor((timeMs * (script.frameRate ?? 30)) / 1000);
}

export function isSameFrame(script: VideoScript, firstTimeMs: number, secondTimeMs: number) {
  return getFrameIndex(script, firstTimeMs) === getFrameIndex(script, secondTimeMs);
}

/** Returns a deterministic pseudorandom value, -1 or 1. */
function getCellSign(seed: number, cellIndex: number) {
  return Math.sin((seed + 1) * (cellIndex + 1) ** 2 * 12.9898) < 0 ? -1 : 1;
}

/** Draws a grid of grey cells. A scene sets the inner cells; motion changes the border too. */
export function drawVideoFrame(script: VideoScript, timeMs: number, size: Size) {
  const isSharp = script.sharpTimesMs.some(sharpMs => isSameFrame(script, sharpMs, timeMs));
  const isMoving = script.motionIntervals.some(
    ({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs
  );
  const sceneIndex = script.sceneChangeTimesMs.filter(changeMs => changeMs <= timeMs).length;

  return drawImage(size, canvas => {
    canvas.scale(size.width / CELLS_PER_EDGE, size.height / CELLS_PER_EDGE);
    for (let cellIndex = 0; cellIndex < CELLS_PER_EDGE ** 2; cellIndex += 1) {
      const cell = [cellIndex % CELLS_PER_EDGE, Math.floor(cellIndex / CELLS_PER_EDGE)];
      const isBorder = cell.includes(0) || cell.includes(CELLS_PER_EDGE - 1);
      const stableSeed = isBorder ? 0 : sceneIndex;
      const seed = isMoving ? 1000 + getFrameIndex(script, timeMs) : stableSeed;
      const luma = 128 + getCellSign(seed, cellIndex) * (isSharp ? 110 : 45);
      fillRectangle(canvas, [...cell, 1, 1], [luma, luma, luma]);
    }
  });
}
