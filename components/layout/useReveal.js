import { createContext, useCallback, useRef } from 'react';

/** A function that scrolls a view of the page or sheet into sight. */
export const RevealContext = createContext(null);

/** Refs for a `scroller` and the `column` in it, and `reveal(view)`, which leaves `margin` above. */
export function useReveal(margin) {
  const scroller = useRef(null);
  const column = useRef(null);
  const reveal = useCallback(
    (view) =>
      view?.measureLayout(column.current, (_x, y) =>
        scroller.current?.scrollTo({ y: Math.max(y - margin, 0) }),
      ),
    [margin],
  );
  return { scroller, column, reveal };
}
