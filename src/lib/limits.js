// These mirror server/core/limits.py.
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_NAME_LENGTH = 200;
