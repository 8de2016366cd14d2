export * from './payload';
export * from './routes';
export * from './socketEvents';
