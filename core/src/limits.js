export const NAME_MAX_LENGTH = 80;
export const MEDICAL_NOTES_MAX_LENGTH = 500;
export const ROUTE_NAME_MAX_LENGTH = 80;
export const NOTE_MAX_LENGTH = 2000;
export const BODY_NAME_MAX_LENGTH = 200;
export const SIGN_IN_CODE_LENGTH = 6;

export const PEOPLE_MIN = 1;
export const PEOPLE_MAX = 20;

export const POINTS_PER_REQUEST_MAX = 1000;

/** Fixes less accurate than this are flagged, and left out of a route's figures. */
export const GOOD_ACCURACY_M = 50;

/** Counts code points, as PostgreSQL and JSON Schema do, so an emoji is one. */
export const lengthOf = (text) => [...text].length;
