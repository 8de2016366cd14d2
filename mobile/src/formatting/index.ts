export * from './bidi';
export * from './counts';
export * from './durations';
export * from './eventTimes';
export * from './metadata';
export * from './text';
export * from './timestamps';
