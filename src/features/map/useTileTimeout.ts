import {useEffect, useState} from 'react';

const TILE_TIMEOUT_MS = 8_000;

/** The map reports no tile error, so a timeout stands for one. */
export function useTileTimeout(): {hasTimedOut: boolean; handleTilesLoaded: () => void} {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'timedOut'>('loading');

  useEffect(() => {
    const timeout = setTimeout(
      () => setStatus(current => (current === 'loading' ? 'timedOut' : current)),
      TILE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, []);

  return {hasTimedOut: status === 'timedOut', handleTilesLoaded: () => setStatus('loaded')};
}
