export const PROJECT_DIRECTIONS = ['teardown', 'build'] as const;
export type ProjectDirection = (typeof PROJECT_DIRECTIONS)[number];

export const PHOTO_SLOTS = ['primary', 'detail1', 'detail2', 'tray'] as const;
export type PhotoSlot = (typeof PHOTO_SLOTS)[number];

export const MARKUP_KINDS = ['arrow', 'circle', 'pin'] as const;
export type MarkupKind = (typeof MARKUP_KINDS)[number];

export const MARKUP_COLORS = ['red', 'orange', 'yellow', 'green', 'blue', 'white'] as const;
export type MarkupColor = (typeof MARKUP_COLORS)[number];

export const GUIDE_ORDERS = ['forward', 'reverse'] as const;
export type GuideOrder = (typeof GUIDE_ORDERS)[number];
