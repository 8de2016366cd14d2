import type {AppNotification} from '@samewhere/contract';

export interface DemoLogin {
  role: string;
  email: string;
  description: string;
}

export interface DemoStatus {
  /** Empty until the seed has finished. */
  logins: DemoLogin[];
  /** The people whose scripted phones are running. */
  scriptedNames: string[];
}

export interface PanelLogin extends DemoLogin {
  displayName: string;
  avatarUrl: string | null;
}

export interface PanelMail {
  recipient: string;
  subject: string;
  code: string | null;
  /** Serves the HTML part. */
  url: string;
}

export interface PanelData extends DemoStatus {
  logins: PanelLogin[];
  /** Newest first. */
  mails: PanelMail[];
  pushScript: {label: string; notification: AppNotification}[];
}
