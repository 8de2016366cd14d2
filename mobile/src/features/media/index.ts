export * from './CoverField';
export * from './mediaDraft';
export * from './useMediaUploads';
export * from './usePickMedia';
export * from './useProfileMedia';
export * from './useUploadFile';
