import {buildApp} from '@samewhere/server/app';
import {
  signAccessToken,
  verifyAccessToken,
} from '@samewhere/server/features/auth/accessTokens';
import {signInWithIdentity} from '@samewhere/server/features/auth/signIn';
import {createResponseRecorder} from '@samewhere/server/features/chat/responses';
import {createMessageSender} from '@samewhere/server/features/chat/sending/groupCommit';
import type {AppContext} from '@samewhere/server/infrastructure/context';
import {createHttpApi} from '@samewhere/server/test/httpApi';
import {getDemoEmail, type PersonKey} from '../content/people';
import {readDemoImage, type DemoImageName} from '../demoImages';

export type SeedServer = Awaited<ReturnType<typeof startSeedServer>>;

async function signInPerson(
  context: AppContext,
  serverUrl: string,
  person: PersonKey,
) {
  const {accessToken, userId} = await signInWithIdentity(context, {
    provider: 'email',
    subject: getDemoEmail(person),
  });
  const claims = await verifyAccessToken(context, accessToken);
  // Signed on each use, because the clock moves by days between requests.
  const api = createHttpApi(serverUrl, () => signAccessToken(context, claims));
  return {
    userId,
    api,
    uploadImage: async (name: DemoImageName) =>
      (await api.uploadFile(await readDemoImage(name))).id,
  };
}

/** Starts a second server on the same database. Its clock can be set to the past without affecting any open tab. */
export async function startSeedServer({config, mailer}: AppContext) {
  let currentTime = new Date();
  const app = await buildApp({
    config: {...config, logLevel: 'warn'},
    mailer,
    appleClient: null,
    getCurrentTime: () => currentTime,
  });
  // Unlike `app.startServer`, this starts no jobs.
  const serverUrl = await app.fastify.listen({host: config.host, port: 0});
  const users = new Map<PersonKey, ReturnType<typeof signInPerson>>();

  return {
    appContext: app.context,
    sendMessage: createMessageSender(app.context),
    recordResponse: createResponseRecorder(app.context),
    setTime: (time: Date) => void (currentTime = time),
    /** Signs the person in, or up, on first use. */
    getUser(person: PersonKey) {
      const user =
        users.get(person) ?? signInPerson(app.context, serverUrl, person);
      users.set(person, user);
      return user;
    },
    stopServer: app.stopServer,
  };
}
