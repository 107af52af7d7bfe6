import React, { createContext, useContext, type ReactNode } from 'react';
import type { Platform } from './Platform';

const PlatformContext = createContext<Platform | null>(null);

interface Props {
  platform: Platform;
  children: ReactNode;
}

export function PlatformProvider({ platform, children }: Props) {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}

export function usePlatform(): Platform {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform was called outside PlatformProvider');
  }
  return platform;
}
