import type { PhotoSlot } from '@/db/schema/enums';

import type { GadgetPart } from '../drawings/gadget';
import {
  GADGET_VIEWPORT,
  renderAssemblyStages,
  renderParts,
  type Viewport
} from '../drawings/render-scene';
import { drawPartsTray } from '../drawings/workbench';
import type { SampleProject } from './sample-project';

export interface SamplePhoto {
  canvas: HTMLCanvasElement;
  viewport: Viewport;
}

export type SamplePhotos = Partial<Record<PhotoSlot, SamplePhoto>> & { primary: SamplePhoto };

const PHOTO_SIZE = { width: 1280, height: 960 };
const TRAY_VIEWPORT = { x: 0, y: 0, width: 520 };
const TRAY: GadgetPart = { positions: [{ x: 0, y: 0 }], draw: drawPartsTray };

/** Returns the photos of each of the project's states, in captured order. */
export function renderSamplePhotos({ details, gadget, states }: SampleProject): SamplePhotos[] {
  const stages = renderAssemblyStages(gadget, { size: PHOTO_SIZE, viewport: GADGET_VIEWPORT });

  function renderPhoto(parts: GadgetPart[], viewport: Viewport): SamplePhoto {
    return {
      canvas: renderParts(parts, gadget.matColor, { size: PHOTO_SIZE, viewport }),
      viewport
    };
  }

  return states.map(({ detailViewports, trayParts }, position) => {
    const layerIndex = details.direction === 'build' ? position : states.length - 1 - position;
    const fittedParts = gadget.layers.slice(0, layerIndex + 1).flat();
    return {
      primary: { canvas: stages[layerIndex], viewport: GADGET_VIEWPORT },
      detail1: detailViewports && renderPhoto(fittedParts, detailViewports.detail1),
      detail2: detailViewports?.detail2 && renderPhoto(fittedParts, detailViewports.detail2),
      tray: trayParts && renderPhoto([TRAY, ...trayParts], TRAY_VIEWPORT)
    };
  });
}
