export * from './createStyleHook';
export * from './palette';
export * from './theme';
export * from './ThemeProvider';
export * from './tokens';
