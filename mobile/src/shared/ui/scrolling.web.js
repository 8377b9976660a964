// A page with nothing to focus could otherwise not be scrolled from the keyboard.
export const scrolling = { tabIndex: 0 };
