import { type Context, drawAt, type Position } from './shapes';

export interface GadgetPart {
  /** One for each copy of the part. */
  positions: Position[];
  draw(context: Context, copyIndex: number): void;
}

export interface Gadget {
  matColor: string;
  /** The parts fitted at each stage of assembly, from the bottom layer to the top. */
  layers: GadgetPart[][];
}

export function drawParts(context: Context, parts: GadgetPart[]): void {
  for (const part of parts) {
    part.positions.forEach((position, copyIndex) =>
      drawAt(context, position, () => part.draw(context, copyIndex))
    );
  }
}
