import { useDeferredValue } from 'react';

/** Renders `children` after the rest of the screen, in slices, so that they delay no tap. */
export default function Deferred({ children }) {
  return useDeferredValue(children, null);
}
