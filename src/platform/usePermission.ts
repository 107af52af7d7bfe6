import { useEffect, useState } from 'react';
import { subscribeToForeground } from './lifecycle';
import type { PermissionName, PermissionStatus } from './permissions';
import { usePlatform } from './PlatformProvider';

/**
 * Tracks a permission, reading it again after any prompt and on return from the
 * system settings. `status` is null until first read.
 */
export function usePermission(name: PermissionName) {
  const { permissions, lifecycle } = usePlatform();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const refreshStatus = () => permissions.getStatus(name).then(setStatus);
    refreshStatus();
    const unsubscribers = [
      permissions.subscribe(refreshStatus),
      subscribeToForeground(lifecycle, refreshStatus),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [lifecycle, name, permissions]);

  const request = () => permissions.request(name);

  return { status, request, openSettings: permissions.openSettings };
}
