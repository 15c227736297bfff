// These limit input only. Stored data that exceeds them is kept whole.
export const MAX_OWN_ITEMS = 200;
export const MAX_CONTACTS = 20;
export const MAX_LINE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_QUANTITY = 999_999;
