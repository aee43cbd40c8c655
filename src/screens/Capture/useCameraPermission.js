import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext.js';

/** Asks for a missing permission on mount. `permission` is null until it has been read. */
export function useCameraPermission() {
  const { camera } = useAdapters();
  const [permission, setPermission] = useState(null);
  const requestPermission = useCallback(
    () => camera.requestPermission().then(setPermission),
    [camera],
  );

  useEffect(() => {
    camera.getPermission().then((status) => {
      setPermission(status);
      // Android asks again after one denial. Otherwise a denied request resolves at once.
      if (status !== 'granted') requestPermission();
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
