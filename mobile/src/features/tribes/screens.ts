import type {ScreenTable} from '../../navigation/types';
import {DiscoverTribesScreen} from './DiscoverTribesScreen';
import {TribeDetailScreen} from './TribeDetailScreen';
import {TribeFormScreen} from './TribeFormScreen';
import {TribeInviteScreen} from './TribeInviteScreen';
import {TribeMembersScreen} from './TribeMembersScreen';

export const tribeScreens: ScreenTable = {
  DiscoverTribes: DiscoverTribesScreen,
  TribeDetail: TribeDetailScreen,
  TribeForm: TribeFormScreen,
  TribeInvite: TribeInviteScreen,
  TribeMembers: TribeMembersScreen,
};
