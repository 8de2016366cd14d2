export {expect} from '@playwright/test';
export * from './device';
export {goOffline, goOnline} from './network';
export {test} from './test';
