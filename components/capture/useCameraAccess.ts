import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Requests the permission on mount, and reads it again on return from the system settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const [permission, , readPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);

  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
