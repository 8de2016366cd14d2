import {createContext, use, type PropsWithChildren} from 'react';
import type {Platform} from './types';

const PlatformContext = createContext<Platform | null>(null);

export function PlatformProvider({
  platform,
  children,
}: PropsWithChildren<{platform: Platform}>) {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}

export function usePlatform(): Platform {
  const platform = use(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform requires a PlatformProvider ancestor');
  }
  return platform;
}
