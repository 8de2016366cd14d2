export * from './MutationErrorBanner';
export * from './OfflineBanner';
export * from './PagedList';
export * from './QueryErrorState';
export * from './QueryView';
export * from './useErrorToast';
