import {createTransport} from 'nodemailer';
import type {Config} from './config';

export interface MailMessage {
  /** Exactly one validated address. */
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  // nodemailer reads the options of a URL transport from its query string.
  const url = new URL(smtpUrl);
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  url.searchParams.set(
    LOOPBACK_HOSTNAME.test(url.hostname) ? 'ignoreTLS' : 'requireTLS',
    'true',
  );
  const transport = createTransport(url.href);

  return {
    async sendMail({to, ...content}) {
      await transport.sendMail({
        ...content,
        from: mailFrom,
        to: {name: '', address: to},
      });
    },
  };
}
