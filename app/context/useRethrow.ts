import { useCallback, useState } from 'react';

/** Returns a function that passes an asynchronous error to the nearest error boundary. */
export function useRethrow(): (error: unknown) => void {
  const [failure, setFailure] = useState<{ error: unknown }>();
  if (failure) throw failure.error;
  return useCallback((error: unknown) => setFailure({ error }), []);
}
