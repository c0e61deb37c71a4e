/** The space between the focused field and the keyboard, which keeps the field's error and its button visible. */
export const KEYBOARD_OFFSET = 150;
