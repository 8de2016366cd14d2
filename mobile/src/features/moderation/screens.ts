import type {ScreenTable} from '../../navigation/types';
import {TribeActionLogScreen} from './TribeActionLogScreen';
import {TribeModerationScreen} from './TribeModerationScreen';
import {TribeReviewQueueScreen} from './TribeReviewQueueScreen';

export const moderationScreens: ScreenTable = {
  TribeActionLog: TribeActionLogScreen,
  TribeModeration: TribeModerationScreen,
  TribeReviewQueue: TribeReviewQueueScreen,
};
