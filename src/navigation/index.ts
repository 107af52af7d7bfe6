// Screens import this file, so it exports nothing that imports a screen.
export * from './destinations';
export * from './tabBarReserve';
export type * from './types';
export * from './useOpenSource';
export * from './useRouteAction';
export * from './useSearchAction';
export { useTabAction } from './useTabAction';
