import type { Size } from '@/lib/image-size';

/** What the camera points at. */
export interface CameraFeed {
  readonly size: Size;
  /** True when the frame changes without a call to `advanceStage`. */
  readonly isLive: boolean;
  getFrame(): CanvasImageSource;
  /** Removes the next part from a drawn gadget. */
  advanceStage?(): void;
  close?(): void;
}
