export interface Size {
  width: number;
  height: number;
}

/** Returns `size` in whole pixels, scaled down if its long edge exceeds `maxEdgePx`. */
export function limitLongEdge({ width, height }: Size, maxEdgePx: number): Size {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale))
  };
}

/** Returns the largest size with the aspect ratio of `content` that fits inside `container`. */
export function fitInside(content: Size, container: Size): Size {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
