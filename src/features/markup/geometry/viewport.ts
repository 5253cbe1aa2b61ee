import type { PhotoFrame } from '@/features/markup/geometry/photo-frame';
import { clampNumber, type Point } from '@/features/markup/geometry/primitives';
import type { Size } from '@/lib/image-size';

export const MAX_ZOOM = 8;

/** `x` and `y` are the offset, in pixels, of the photo's centre from the container's centre. */
export type Viewport = { zoom: number; x: number; y: number };

export const INITIAL_VIEWPORT: Viewport = { zoom: 1, x: 0, y: 0 };

export interface PhotoLayout {
  container: Size;
  /** The size of the whole photo inside `container`, without zoom. */
  fitted: Size;
}

export function getContainerCenter({ container }: PhotoLayout): Point {
  return { x: container.width / 2, y: container.height / 2 };
}

export function getPhotoFrame({ container, fitted }: PhotoLayout, viewport: Viewport): PhotoFrame {
  'worklet';
  const width = fitted.width * viewport.zoom;
  const height = fitted.height * viewport.zoom;
  return {
    x: (container.width - width) / 2 + viewport.x,
    y: (container.height - height) / 2 + viewport.y,
    width,
    height,
    zoom: viewport.zoom
  };
}

/** Moves the photo by `offset`, but not so far that its edge leaves the container's edge. */
export function panViewport(viewport: Viewport, offset: Point, layout: PhotoLayout): Viewport {
  'worklet';
  const { zoom } = viewport;
  const maxX = Math.max(0, (layout.fitted.width * zoom - layout.container.width) / 2);
  const maxY = Math.max(0, (layout.fitted.height * zoom - layout.container.height) / 2);
  return {
    zoom,
    x: clampNumber(viewport.x + offset.x, -maxX, maxX),
    y: clampNumber(viewport.y + offset.y, -maxY, maxY)
  };
}

/** Changes the zoom, from 1 to `MAX_ZOOM`, and keeps the pixel at `focalPoint` stationary. */
export function zoomViewport(
  viewport: Viewport,
  requestedZoom: number,
  focalPoint: Point,
  layout: PhotoLayout
): Viewport {
  'worklet';
  const zoom = clampNumber(requestedZoom, 1, MAX_ZOOM);
  const growth = zoom / viewport.zoom - 1;
  const offset = {
    x: (layout.container.width / 2 + viewport.x - focalPoint.x) * growth,
    y: (layout.container.height / 2 + viewport.y - focalPoint.y) * growth
  };
  return panViewport({ zoom, x: viewport.x, y: viewport.y }, offset, layout);
}

/** Changes the zoom and moves the pixel at `point` towards the container's centre. */
export function centerViewport(
  viewport: Viewport,
  zoom: number,
  point: Point,
  layout: PhotoLayout
): Viewport {
  const scale = zoom / viewport.zoom;
  const offset = {
    x: (layout.container.width / 2 + viewport.x - point.x) * scale,
    y: (layout.container.height / 2 + viewport.y - point.y) * scale
  };
  return panViewport({ zoom, x: 0, y: 0 }, offset, layout);
}
