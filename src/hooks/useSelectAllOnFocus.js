import { useEffect, useState } from 'react';

/**
 * Returns TextInput props that select `value` on focus. `selectTextOnFocus` cannot do it: iOS skips
 * it for `autoFocus`, and Android applies it again mid-typing when the input is resized.
 */
export function useSelectAllOnFocus(value) {
  const [selection, setSelection] = useState(undefined);

  // The selection is controlled for one frame only, so that the user can move the caret.
  useEffect(() => {
    if (!selection) {
      return undefined;
    }
    const frameId = requestAnimationFrame(() => setSelection(undefined));
    return () => cancelAnimationFrame(frameId);
  }, [selection]);

  return {
    selection,
    onFocus: () => setSelection(value === '' ? undefined : { start: 0, end: value.length }),
    onChange: () => setSelection(undefined),
  };
}
