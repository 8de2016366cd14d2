export * from './mentions';
export * from './message';
export * from './reactions';
export * from './responses';
export * from './routes';
export * from './socketEvents';
