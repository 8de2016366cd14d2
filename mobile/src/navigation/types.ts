import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {Intent} from '@samewhere/contract';
import type {ComponentType} from 'react';

export type TabParamList = {
  Events: undefined;
  Explore: {eventId?: string} | undefined;
  Tribes: undefined;
  Messages: undefined;
  You: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  EmailEntry: undefined;
  CodeEntry: {email: string; resendAfterSeconds: number};
  Suspended: undefined;
  Onboarding: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  EventDetail: {eventId: string};
  /** Creates an event, or edits the one with `eventId`. */
  EventForm: {eventId?: string} | undefined;
  Attendees: {eventId: string; intent?: Intent};
  MyEvents: {section?: 'going' | 'hosting' | 'past'} | undefined;

  Profile: {userId: string};
  Match: {connectionId: string};
  RomanticPreferences: undefined;
  SmallGroup: {eventId: string};

  TribeChat: {tribeId: string};
  TribeMembers: {tribeId: string};
  TribeDetail: {tribeId: string};
  /** Creates a tribe, optionally linked to `eventId`, or edits the one with `tribeId`. */
  TribeForm: {tribeId?: string; eventId?: string} | undefined;
  TribeInvite: {inviteCode: string};
  DiscoverTribes: undefined;
  TribeModeration: {tribeId: string};
  TribeReviewQueue: {tribeId: string; kind: 'reported' | 'held'};
  TribeActionLog: {tribeId: string};

  Conversation: {userId: string};
  Requests: undefined;
  SafetyNumber: {userId: string};

  Notifications: undefined;
  EditProfile: undefined;
  ChangeCity: undefined;
  BlockedPeople: undefined;
  Credits: undefined;
  DeleteAccount: undefined;

  AdminReview: undefined;
  AdminReport: {reportId: string};
  AdminSuspensions: undefined;
  AdminActionLog: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<StackParamList>
  >;

/** A stack screen with its parameters. */
export type ScreenTarget = {
  [Name in keyof StackParamList]: {name: Name; params?: StackParamList[Name]};
}[keyof StackParamList];

/** The stack screens that a feature contributes. */
export type ScreenTable = {
  [Name in keyof StackParamList]?: ComponentType<StackScreenProps<Name>>;
};

export const useAppNavigation = useNavigation<
  NativeStackNavigationProp<StackParamList>
>;
