export const RADIO_STAGE_COUNT = 7;

export function drawRadioStage(context: CanvasRenderingContext2D, stageIndex: number): void {
  context.fillStyle = '#ece5d6';
  context.fillRect(-260, -400, 520, 800);
  context.fillStyle = '#e0662f';
  for (let index = stageIndex; index < RADIO_STAGE_COUNT - 1; index++) {
    context.fillRect(-220, -360 + index * 124, 440, 100);
  }
}
