export const radius = { field: 4, card: 8, big: 20, pill: 999 };

/** Large enough for a gloved thumb. */
export const TOUCH_SIZE = 48;

export const CONTENT_MAX_WIDTH = 640;
