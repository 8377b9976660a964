import { useEffect, useState } from 'react';

let loaded = null;

/** The drawing code, fetched after the first paint. Null until it has arrived. */
export function useMarks() {
  const [marks, setMarks] = useState(loaded);
  useEffect(() => {
    if (marks) return;
    import('./marks').then(
      (module) => setMarks((loaded = module)),
      // A browser that is offline may not have it. Touch still reads values, and the next chart asks again.
      () => {},
    );
  }, [marks]);
  return marks;
}
