export { expect } from '@playwright/test';
export type { TestAccount } from '../../dev/testAccount';
export { addDays, getToday } from '../../src/domain/calendarDate';
export * from './actions';
export { serverUrl, viewports } from './environment';
export * from './fixtures';
