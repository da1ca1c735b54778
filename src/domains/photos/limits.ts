export const MAX_STEP_PHOTO_COUNT = 10;
export const MAX_ISSUE_PHOTO_COUNT = 20;

export const PHOTO_RESIZE_OPTIONS = { longEdge: 1600, quality: 0.8 } as const;
