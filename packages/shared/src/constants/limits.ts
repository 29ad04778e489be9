// A value equal to its limit is allowed. A character is a Unicode code point.

export const MAX_TEXT_BYTE_COUNT = 2 * 1024 * 1024;
export const MAX_LINE_COUNT = 50_000;
export const MAX_LINE_CHARACTER_COUNT = 10_000;
export const MAX_TITLE_CHARACTER_COUNT = 120;
export const MAX_NOTE_CHARACTER_COUNT = 500;

export const MAX_EDIT_DISTANCE = 20_000;
export const COMPARISON_TIMEOUT_MS = 10_000;

export const MAX_SEARCH_RESULT_COUNT = 200;
export const SEARCH_DEBOUNCE_MS = 250;
export const AUTOSAVE_DEBOUNCE_MS = 800;
