import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Holds a search that the server answers. `term` follows the SearchField of `fieldProps` once typing pauses. */
export function useSearch() {
  const [text, setText] = useState('');
  const [term, setTerm] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setTerm(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { term, fieldProps: { value: text, onChangeText: setText }, clearText: () => setText('') };
}
