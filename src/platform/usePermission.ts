import { useCallback, useEffect, useState } from 'react';
import { subscribeToForeground } from './lifecycle';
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
    const refreshStatus = () => permissions.getStatus(name).then(setStatus);
    refreshStatus();
    return subscribeToForeground(lifecycle, refreshStatus);
  }, [lifecycle, name, permissions]);

  const request = useCallback(async () => {
    const result = await permissions.request(name);
    setStatus(result);
    return result;
  }, [name, permissions]);

  return { status, request, openSettings: permissions.openSettings };
}
