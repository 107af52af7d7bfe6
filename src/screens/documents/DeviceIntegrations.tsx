export function DeviceIntegrations() {
  return null;
}
