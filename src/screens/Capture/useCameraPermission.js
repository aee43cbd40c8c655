import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext.js';

/**
 * `permission` is null until it has been read. An undecided one is requested only on a tap, because
 * the system dialog would cut off the spoken explanation.
 */
export function useCameraPermission() {
  const { camera } = useAdapters();
  const [permission, setPermission] = useState(null);
  const requestPermission = useCallback(
    () => camera.requestPermission().then(setPermission),
    [camera],
  );

  useEffect(() => {
    camera.getPermission().then((status) => {
      // Android asks again after one denial. Otherwise a denied request resolves at once.
      if (status === 'denied') requestPermission();
      else setPermission(status);
    });
  }, [camera, requestPermission]);

  // System settings report no outcome, so the permission is read again on return.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') camera.getPermission().then(setPermission);
    });
    return () => subscription.remove();
  }, [camera]);

  return { permission, requestPermission };
}
