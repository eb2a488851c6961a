// A phone is worked by touch, and its screen reader keeps its own focus.
export const focusForKeys = () => {};
export const chooseWithSpace = () => {};
