import { useContext, useEffect, useRef } from 'react';
import { RevealContext } from '../../layout/useReveal';

/** A ref for a control that takes no keyboard focus, so that its error is scrolled into view too. */
export function useErrorAnchor({ ref: register }) {
  const anchor = useRef(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    register({ focus: () => reveal?.(anchor.current) });
  }, [register, reveal]);
  return anchor;
}
