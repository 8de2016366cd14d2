import {createTransport} from 'nodemailer';
import type {Config} from './config';

interface MailMessage {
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

/** SMTP replies about the address itself. Enhanced status 5.7.x is a policy refusal, such as "relaying denied". */
const BAD_RECIPIENT_REPLY = /^(501|55[0136])[ -](?!5\.7\.)/;

/** Reports whether a rejection of `sendMail` means that `to` cannot receive mail, so that a retry is useless. */
export function isRecipientRefusal(error: unknown) {
  const {command, response = ''} = error as {
    command?: string;
    response?: string;
  };
  return command === 'RCPT TO' && BAD_RECIPIENT_REPLY.test(response);
}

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
