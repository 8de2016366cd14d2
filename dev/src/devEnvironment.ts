import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {buildApp} from '@samewhere/server/app';
import {loadConfig} from '@samewhere/server/infrastructure/config';
import {createSmtpMailer} from '@samewhere/server/infrastructure/mail';
import {
  startMailInbox,
  type ReceivedMail,
} from '@samewhere/server/test/mailInbox';
import {startAppleIssuer} from './appleIssuer/issuer';
import {LOGINS} from './demo/content/logins';
import {getDemoEmail} from './demo/content/people';
import {createScriptedPhones} from './demo/phones/scriptedPhones';
import {seedDemo} from './demo/seed/seedDemo';
import {prepareDevDatabase} from './devDatabase';
import {startPanelServer} from './panel/panelServer';
import {
  allocatePreviewUrl,
  LOOPBACK_HOST,
  startSourcePreview,
} from './preview/previewServer';

const DEFAULT_PREVIEW_PORT = 5173;
const DATA_DIRECTORY =
  process.env.DATA_DIRECTORY || path.join(import.meta.dirname, '../../.data');
const PANEL_LOGINS = LOGINS.map(({person, ...login}) => ({
  ...login,
  email: getDemoEmail(person),
}));

function printMail({recipients, signInCode, subject}: ReceivedMail) {
  console.log(
    `Mail to ${recipients.join(', ')}: ${signInCode ? `sign-in code ${signInCode}` : subject}`,
  );
}

/** Starts the mail inbox, the server, the dev panel's API and the preview. */
export async function startDevEnvironment({
  shouldReset,
}: {
  shouldReset: boolean;
}) {
  const databaseUrl = await prepareDevDatabase({shouldReset});
  const previewUrl = await allocatePreviewUrl(
    Number(process.env.PORT) || DEFAULT_PREVIEW_PORT,
  );
  const inbox = await startMailInbox({onMail: printMail});
  const appleIssuer = await startAppleIssuer();
  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    // Constant, so that sessions survive a restart.
    AUTH_SECRET: 'development-only-secret-for-loopback',
    PUBLIC_URL: previewUrl,
    MEDIA_DIRECTORY:
      process.env.MEDIA_DIRECTORY || path.join(DATA_DIRECTORY, 'media'),
    SUPPORT_EMAIL: 'support@samewhere.example',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Samewhere <hello@samewhere.example>',
    HOST: LOOPBACK_HOST,
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });
  await mkdir(config.mediaDirectory, {recursive: true});
  const app = await buildApp({
    config,
    mailer: createSmtpMailer(config),
    appleClient: appleIssuer.client,
  });
  const serverUrl = await app.startServer();
  const phones = createScriptedPhones(app.context, {
    serverUrl,
    storageDirectory: path.join(DATA_DIRECTORY, 'phones'),
  });
  let isDemoReady = false;
  const panel = await startPanelServer(app.context, inbox, () => ({
    logins: isDemoReady ? PANEL_LOGINS : [],
    scriptedNames: phones.listRunningNames(),
  }));
  const preview = await startSourcePreview({
    previewUrl,
    serverUrl,
    extraProxies: {...appleIssuer.proxies, '/dev/': panel.url},
  });

  return {
    previewUrl,
    /** The preview is usable, and Vite keeps compiling, while this runs. */
    async startDemo() {
      const {refusals} = await seedDemo(app);
      for (const refusal of new Set(refusals)) {
        console.warn(`Skipped a demo step of ${refusal}`);
      }
      await phones.startPhones();
      isDemoReady = true;
    },
    async stopEnvironment() {
      await phones.stopPhones();
      await preview.close();
      await panel.stopServer();
      await app.stopServer();
      await inbox.stopInbox();
      await appleIssuer.stopIssuer();
    },
  };
}
