export * from './ApiError';
export * from './client';
export type { ApiRequest, ApiResponse, Route } from './routes';
export type * from './schema.gen';
export * from './serverClock';
