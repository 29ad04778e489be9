import { useNavigation } from 'expo-router';
import { useCallback, useRef } from 'react';

export type RunExclusive = (action: () => Promise<unknown> | void) => void;

/**
 * Returns a function that runs one of a screen's actions at a time. It ignores a call while another
 * action is pending or after the screen has lost focus, so that repeated taps act once.
 */
export function useActionLock(): RunExclusive {
  const navigation = useNavigation();
  const isLockedRef = useRef(false);

  return useCallback(
    async (action) => {
      if (isLockedRef.current || !navigation.isFocused()) return;
      isLockedRef.current = true;
      try {
        await action();
      } finally {
        isLockedRef.current = false;
      }
    },
    [navigation],
  );
}
