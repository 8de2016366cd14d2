export * from './DoubleTapGuard';
export * from './parseOptionalInteger';
export * from './useDiscardGuard';
export * from './useSchemaForm';
export * from './useStoredDraft';
export * from './WallClockField';
