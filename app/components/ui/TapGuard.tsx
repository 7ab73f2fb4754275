import { type PropsWithChildren, useEffect, useState } from 'react';
import { View } from 'react-native';

const GUARD_DURATION_MS = 500;

interface TapGuardProps extends PropsWithChildren {
  /** A change starts the guard again. */
  resetKey?: number;
}

/** Ignores touches for a moment after it appears, so that a double tap does not also press it. */
export function TapGuard({ resetKey = 0, children }: TapGuardProps) {
  const [releasedKey, setReleasedKey] = useState<number | null>(null);

  useEffect(() => {
    const timeout = setTimeout(() => setReleasedKey(resetKey), GUARD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [resetKey]);

  return <View pointerEvents={releasedKey === resetKey ? 'auto' : 'none'}>{children}</View>;
}
