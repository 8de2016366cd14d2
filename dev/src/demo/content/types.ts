import type {
  CategoryId,
  Intent,
  Mode,
  ReactionEmoji,
  ReportReason,
  TribeVisibility,
} from '@samewhere/contract';
import type {CoverName} from '../demoImages';
import type {CityKey} from './cities';
import type {PersonKey} from './people';

export interface DemoReport {
  reporters: PersonKey[];
  reason: ReportReason;
  text?: string;
}

export interface DemoMessage {
  author: PersonKey;
  text: string;
  image?: CoverName;
  /** Quotes this person's latest message in the tribe. */
  replyTo?: PersonKey;
  mentions?: PersonKey[];
  reactions?: Partial<Record<ReactionEmoji, PersonKey[]>>;
  /** Voters by option text. */
  poll?: Record<string, PersonKey[]>;
  report?: DemoReport;
  /** The remaining fields are actions of the tribe's owner. */
  isPinned?: boolean;
  isRemoved?: boolean;
  timeoutReason?: string;
  banReason?: string;
}

/** Messages that are posted a few minutes apart, starting `hoursAgo`. */
export interface DemoThread {
  hoursAgo: number;
  /** Leaves the thread unread for the panel's logins. */
  isUnread?: boolean;
  messages: DemoMessage[];
}

/** Each attendee's note, by intent. */
export type DemoAttendees = Partial<
  Record<Intent, Partial<Record<PersonKey, string>>>
>;

export interface DemoEvent {
  title: string;
  categoryId: CategoryId;
  cover: CoverName;
  host: PersonKey;
  city?: CityKey;
  venue: string;
  description: string;
  /** Days from today; negative for a past event. */
  dayOffset: number;
  /** Wall-clock time, as HH:mm. */
  startTime: string;
  durationHours: number;
  capacity?: number;
  submittedHoursAgo?: number;
  /** Without `isPending` or `rejectReason`, the event is approved. */
  isPending?: boolean;
  rejectReason?: string;
  attendees?: DemoAttendees;
  /** They joined within the last hour, so their links are held for review. */
  recentAttendees?: DemoAttendees;
  moderator?: PersonKey;
  chat?: DemoThread[];
  smallGroupChat?: DemoThread[];
  report?: DemoReport;
}

export interface DemoTribe {
  name: string;
  description: string;
  cover: CoverName;
  visibility: TribeVisibility;
  linkedEventTitle?: string;
  owner: PersonKey;
  members: PersonKey[];
  mutedBy?: PersonKey;
  chat: DemoThread[];
}

export interface DemoConnection {
  requester: PersonKey;
  recipient: PersonKey;
  mode: Mode;
  hoursAgo: number;
  isMutual?: boolean;
}

export interface DemoPlan {
  /** The plan is for the day of this event. */
  eventTitle: string;
  time: string;
  meetingPoint: string;
  note: string;
}

export interface PhoneScript {
  owner: PersonKey;
  /** Sent once to each new phone of `recipient`, if the two have a conversation. */
  openers: {recipient: PersonKey; texts: string[]; plan?: DemoPlan}[];
  /** Sent in rotation, to anyone who writes. */
  replies: [string, ...string[]];
  /** Sends Connect to everyone in the Romantic stack, so that a new account can match too. */
  sendsRomanticConnects?: boolean;
}
