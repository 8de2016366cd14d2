export {PlatformProvider, usePlatform} from './PlatformProvider';
export type * from './types';
export {useSystemActions} from './useSystemActions';
