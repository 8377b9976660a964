import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** A ListScreen's `search`. Its `text` is what stood typed at the last pause, if anything. */
export function useSearch(label, input) {
  const [typed, setTyped] = useState('');
  const [text, setText] = useState();
  useEffect(() => {
    const timer = setTimeout(() => setText(typed.trim() || undefined), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return { text, field: { label, value: typed, onChange: setTyped, ...input } };
}
