import { useContext, useRef } from "react";
import { ScrollerContext } from "../contexts/screen";

// How far below the top a field's foot is put: above any keyboard, with its input still in sight.
const FOOT_FROM_TOP = 180;

/** `[frame, reveal]`: a ref for a field's view, and a way to scroll the error at its foot into sight. */
export const useReveal = () => {
  const frame = useRef(null);
  const scroller = useContext(ScrollerContext);

  const scroll = (_x, y, _width, height) =>
    scroller.view.current?.scrollTo({ y: Math.max(0, y + height - FOOT_FROM_TOP) });
  // The error is drawn first.
  const reveal = () =>
    requestAnimationFrame(() => {
      if (scroller?.content.current) frame.current?.measureLayout(scroller.content.current, scroll);
    });

  return [frame, reveal];
};
