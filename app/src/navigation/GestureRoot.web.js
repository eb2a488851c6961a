// In a browser gestures need no root, so their library is not started until a photo is cropped.
export { Fragment as GestureRoot } from "react";
