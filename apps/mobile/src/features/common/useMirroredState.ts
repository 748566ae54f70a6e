import { useState } from 'react';

/**
 * State for a sheet's fields, copied to `onChange` so that the sheet's owner can restore it after a dismissal.
 * The owner cannot control the fields: a sheet's content renders one commit late, which loses keystrokes.
 */
export function useMirroredState<Value>(initialValue: Value, onChange: (value: Value) => void) {
  const [value, setLocalValue] = useState(initialValue);

  function setValue(newValue: Value): void {
    setLocalValue(newValue);
    onChange(newValue);
  }

  return [value, setValue] as const;
}
