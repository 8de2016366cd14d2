import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
  signInCode: string | null;
  receivedAt: string;
}

export type MailInbox = Awaited<ReturnType<typeof startMailInbox>>;

/** Starts an SMTP server on loopback. A message is in `messages` before its sender sees success. */
export async function startMailInbox({
  port = 0,
  onMail,
}: {port?: number; onMail?: (mail: ReceivedMail) => void} = {}) {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({subject = '', text = '', html}) => {
        const mail = {
          recipients: session.envelope.rcptTo.map(
            recipient => recipient.address,
          ),
          subject,
          text,
          html: html || '',
          signInCode: /\b\d{6}\b/.exec(text)?.[0] ?? null,
          receivedAt: new Date().toISOString(),
        };
        messages.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  // A sender that is killed mid-message resets its connection.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    getLatestSignInCode(email: string) {
      const code = messages.findLast(mail =>
        mail.recipients.includes(email),
      )?.signInCode;
      if (!code) {
        throw new Error(`no sign-in code was sent to email=${email}`);
      }
      return code;
    },
    stopInbox: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}
