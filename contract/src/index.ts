export * from './common/enums';
export * from './common/primitives';
export * from './common/summaries';
export * from './common/text';
