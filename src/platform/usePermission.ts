import { useCallback, useEffect, useState } from 'react';
import type { PermissionName, PermissionStatus } from './permissions';
import { usePlatform } from './PlatformProvider';

/**
 * Tracks a permission, reading it again whenever the app becomes active, such
 * as on return from the system settings. `status` is null until first read.
 */
export function usePermission(name: PermissionName) {
  const { permissions, lifecycle } = usePlatform();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    permissions.getStatus(name).then(setStatus);
    return lifecycle.subscribe(appStatus => {
      if (appStatus === 'active') {
        permissions.getStatus(name).then(setStatus);
      }
    });
  }, [lifecycle, name, permissions]);

  const request = useCallback(async () => {
    const result = await permissions.request(name);
    setStatus(result);
    return result;
  }, [name, permissions]);

  return { status, request, openSettings: permissions.openSettings };
}
