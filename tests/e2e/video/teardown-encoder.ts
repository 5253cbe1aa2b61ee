import { BufferTarget, CanvasSource, Mp4OutputFormat, Output, QUALITY_HIGH } from 'mediabunny';

import { createCanvasContext } from '../../../dev/canvas';
import { RADIO } from '../../../dev/drawings/radio/radio';
import { renderAssemblyStages } from '../../../dev/drawings/render-scene';

export interface TeardownScript {
  width: number;
  height: number;
  frameRate: number;
  stateCount: number;
  secondsPerState: number;
  /** Moves the camera in every frame. */
  isHandHeld: boolean;
}

declare global {
  interface Window {
    /** Resolves with the MP4 file as a data URL. */
    encodeTeardown(script: TeardownScript): Promise<string>;
  }
}

const HAND_DURATION_SECONDS = 2;

/** `phase` runs from 0, when the arm enters from below, to 1, when it has left. */
function drawArm(context: CanvasRenderingContext2D, phase: number) {
  const { width, height } = context.canvas;
  context.strokeStyle = '#c68e68';
  context.lineCap = 'round';
  context.lineWidth = Math.min(width, height) * 0.3;
  context.beginPath();
  context.moveTo(width * 0.8, height * 1.2);
  context.lineTo(width * (0.3 + 0.4 * phase), height * (0.9 - 0.5 * Math.sin(phase * Math.PI)));
  context.stroke();
}

function drawFrame(
  context: CanvasRenderingContext2D,
  stages: HTMLCanvasElement[],
  { width, height, secondsPerState, isHandHeld }: TeardownScript,
  seconds: number
) {
  const stateIndex = Math.floor(seconds / secondsPerState);
  const handPhase = (seconds % secondsPerState) / HAND_DURATION_SECONDS;
  context.save();
  context.translate(width / 2, height / 2);
  if (isHandHeld) {
    context.scale(1.5, 1.5);
    context.rotate(Math.sin(seconds * 1.3) * 0.08);
    context.translate(Math.sin(seconds * 2) * width * 0.06, Math.cos(seconds * 2) * height * 0.06);
  }
  context.drawImage(stages[stateIndex % stages.length], -width / 2, -height / 2);
  context.restore();
  if (stateIndex > 0 && handPhase < 1) {
    drawArm(context, handPhase);
  }
}

function readAsDataUrl(blob: Blob) {
  return new Promise<string>(resolve => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.readAsDataURL(blob);
  });
}

window.encodeTeardown = async script => {
  const { width, height, frameRate, stateCount, secondsPerState } = script;
  const viewport = { x: 0, y: 0, width: width > height ? 1700 : 860 };
  const stages = renderAssemblyStages(RADIO, { size: { width, height }, viewport }).reverse();
  const context = createCanvasContext({ width, height });
  const source = new CanvasSource(context.canvas, {
    codec: 'avc',
    bitrate: QUALITY_HIGH,
    keyFrameInterval: 1
  });
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  output.addVideoTrack(source, { frameRate });

  await output.start();
  for (let frameIndex = 0; frameIndex < stateCount * secondsPerState * frameRate; frameIndex++) {
    drawFrame(context, stages, script, frameIndex / frameRate);
    await source.add(frameIndex / frameRate, 1 / frameRate);
  }
  await output.finalize();

  return readAsDataUrl(new Blob([output.target.buffer!]));
};
