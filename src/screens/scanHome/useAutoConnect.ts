import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore } from '../../state/appStore';
import { connectDevice, useConnectionStore } from '../../state/connectionStore';

const RETRY_MS = 5_000;

/** Keeps trying the preferred adapter for as long as the user looks at the Scan tab. */
export function useAutoConnect(isPaused: boolean): void {
  const isFocused = useIsFocused();
  const id = useAppStore((state) => state.preferredDevice?.id);
  const name = useAppStore((state) => state.preferredDevice?.name);
  const isWanted = useConnectionStore((state) => state.radioState === 'ready' && !state.connection);

  useEffect(() => {
    if (!isFocused || isPaused || !isWanted || id === undefined || name === undefined) return;
    const tryOnce = (): void => {
      if (!useConnectionStore.getState().isSearching) void connectDevice({ id, name }, false);
    };
    tryOnce();
    const timer = setInterval(tryOnce, RETRY_MS);
    return () => clearInterval(timer);
  }, [id, name, isFocused, isPaused, isWanted]);
}
