import { useState } from 'react';

/**
 * Returns TextInput props that select `value` on focus. `selectTextOnFocus` cannot do it: iOS skips
 * it for `autoFocus`, and Android applies it again mid-typing when the input is resized.
 */
export function useSelectAllOnFocus(value, onChangeText) {
  const [selection, setSelection] = useState(undefined);

  function handleSelectionChange({ nativeEvent }) {
    const { start, end } = nativeEvent.selection;
    // The input has applied the selection, and from here on the user controls it.
    if (start === selection?.start && end === selection?.end) {
      setSelection(undefined);
    }
  }

  function handleChangeText(text) {
    setSelection(undefined);
    onChangeText(text);
  }

  return {
    value,
    selection,
    onFocus: () => setSelection(value === '' ? undefined : { start: 0, end: value.length }),
    onSelectionChange: handleSelectionChange,
    onChangeText: handleChangeText,
  };
}
