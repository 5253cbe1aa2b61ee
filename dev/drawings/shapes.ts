import { FONT_FAMILIES } from '@/theme/fonts';

export type Context = CanvasRenderingContext2D;

/** Draws an object centered on the origin. The light comes from the top left. */
export type DrawFunction = (context: Context) => void;

export interface Position {
  x: number;
  y: number;
  angleDegrees?: number;
}

interface Surface {
  fill: string | CanvasGradient;
  /** Height above what lies behind the shape, which sets the size of its shadow. */
  elevation?: number;
  /** Width of a rounded edge. */
  bevel?: number;
  /** Depth of a recess. */
  depth?: number;
}

interface TextStyle {
  size: number;
  color: string;
}

export function createBox(x: number, y: number, width: number, height: number, radius = 0): Path2D {
  const path = new Path2D();
  path.roundRect(x - width / 2, y - height / 2, width, height, radius);
  return path;
}

export function createCircle(x: number, y: number, radius: number): Path2D {
  return createBox(x, y, radius * 2, radius * 2, radius);
}

function addColorStops(gradient: CanvasGradient, colors: string[]): CanvasGradient {
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

/** Returns a gradient from (-`x`, -`y`) to (`x`, `y`). */
export function createGradient(
  context: Context,
  x: number,
  y: number,
  colors: string[]
): CanvasGradient {
  return addColorStops(context.createLinearGradient(-x, -y, x, y), colors);
}

/** Returns the two opposite highlights of a lathe-turned surface. */
export function createConicGradient(context: Context, light: string, dark: string): CanvasGradient {
  return addColorStops(context.createConicGradient(1, 0, 0), [light, dark, light, dark, light]);
}

export function drawAt(context: Context, position: Position, draw: DrawFunction): void {
  context.save();
  context.translate(position.x, position.y);
  context.rotate(((position.angleDegrees ?? 0) * Math.PI) / 180);
  draw(context);
  context.restore();
}

/** Draws `count` copies, rotated evenly around the origin. */
export function drawRadialCopies(context: Context, count: number, draw: DrawFunction): void {
  for (let index = 0; index < count; index++) {
    drawAt(context, { x: 0, y: 0, angleDegrees: (index * 360) / count }, draw);
  }
}

export function setShadow(context: Context, color: string, distance: number): void {
  // Canvas shadows ignore the current transform.
  const { a, b } = context.getTransform();
  const distancePx = distance * Math.hypot(a, b);
  context.shadowColor = color;
  context.shadowOffsetX = distancePx * 0.55;
  context.shadowOffsetY = distancePx;
  context.shadowBlur = Math.abs(distancePx) * 1.5;
}

function drawInnerShadow(context: Context, path: Path2D, color: string, distance: number): void {
  const inversePath = createBox(0, 0, 2000, 2000);
  inversePath.addPath(path);
  context.save();
  context.clip(path);
  setShadow(context, color, distance);
  context.fillStyle = '#000000';
  context.fill(inversePath, 'evenodd');
  context.restore();
}

export function drawShape(context: Context, path: Path2D, surface: Surface): void {
  const { fill, elevation, bevel, depth } = surface;
  context.save();
  if (elevation) {
    setShadow(context, '#05100e8c', elevation);
  }
  context.fillStyle = fill;
  context.fill(path);
  context.restore();

  if (bevel) {
    drawInnerShadow(context, path, '#ffffff80', bevel);
    drawInnerShadow(context, path, '#1a0c0059', -bevel);
  }
  if (depth) {
    drawInnerShadow(context, path, '#0d0400a6', depth);
  }
}

export function drawLine(
  context: Context,
  path: Path2D | string,
  color: string,
  width: number
): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke(new Path2D(path));
}

export function drawText(
  context: Context,
  text: string,
  x: number,
  y: number,
  style: TextStyle
): void {
  context.font = `${style.size}px "${FONT_FAMILIES.semibold}", sans-serif`;
  context.fillStyle = style.color;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(text, x, y);
}
