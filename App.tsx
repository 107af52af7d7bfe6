import React, { useEffect } from 'react';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native';

const { platform, deliverLaunchUrls } = createNativePlatform();

export function NativeApp() {
  useEffect(() => {
    deliverLaunchUrls().catch(console.warn);
  }, []);

  return <App platform={platform} />;
}
