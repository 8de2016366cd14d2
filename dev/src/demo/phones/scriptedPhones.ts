import path from 'node:path';
import {loadSodium} from '@samewhere/mobile/src/features/conversations/crypto/loadSodium';
import {createMessagingEngine} from '@samewhere/mobile/src/features/conversations/engine/messagingEngine';
import {createAccountSession} from '@samewhere/mobile/src/services/session/accountSession';
import {findIdentityUserId} from '@samewhere/server/features/auth/identities';
import {createSession} from '@samewhere/server/features/auth/sessions';
import type {AppContext} from '@samewhere/server/infrastructure/context';
import {getDemoEmail, PEOPLE, type PersonKey} from '../content/people';
import {PHONE_SCRIPTS} from '../content/phoneScripts';
import type {PhoneScript} from '../content/types';
import {createFileStorage} from './fileStorage';
import {runScript} from './runScript';

const SIGNED_OUT_KEY = 'isSignedOut';

interface PhoneOptions {
  serverUrl: string;
  /** Holds each phone's keys and encrypted history, under its user id. */
  storageDirectory: string;
}

/** Runs some demo people on the app's own session, socket and messaging code. */
export function createScriptedPhones(
  context: AppContext,
  {serverUrl, storageDirectory}: PhoneOptions,
) {
  const stopFunctions = new Map<PersonKey, () => Promise<void>>();
  const findUserId = (person: PersonKey) =>
    findIdentityUserId(context.database, {
      provider: 'email',
      subject: getDemoEmail(person),
    });

  async function stopPhone(owner: PersonKey) {
    const stopFunction = stopFunctions.get(owner);
    stopFunctions.delete(owner);
    await stopFunction?.();
  }

  async function startPhone(script: PhoneScript) {
    const userId = await findUserId(script.owner);
    const storage = createFileStorage(
      path.join(storageDirectory, `${userId}.json`),
    );
    if (!userId || (await storage.getItem(SIGNED_OUT_KEY))) {
      return;
    }
    const account = createAccountSession(
      {serverUrl, secureStorage: storage, keyValueStorage: storage},
      await createSession(context, context.database, userId),
      refusal => {
        // Somebody signed in as this person. Starting again would replace their key and sign them out.
        if (refusal.statusCode === 401) {
          void storage.setItem(SIGNED_OUT_KEY, 'true');
          void stopPhone(script.owner);
        }
      },
    );
    const reportError = (error: Error) =>
      context.logger.error(
        {err: error, owner: script.owner},
        'scripted phone failed',
      );
    const engine = createMessagingEngine({
      ...account,
      secureStorage: storage,
      loadSodium,
      getCurrentTime: Date.now,
      reportError,
    });
    const stopScript = runScript({
      ...account,
      script,
      engine,
      findUserId,
      reportError,
    });
    const stopEngine = engine.startEngine();
    account.realtime.connectSocket();
    stopFunctions.set(script.owner, async () => {
      await stopScript();
      stopEngine();
      account.realtime.disconnectSocket();
    });
  }

  return {
    startPhones: () => Promise.all(PHONE_SCRIPTS.map(startPhone)),
    stopPhones: () => Promise.all([...stopFunctions.keys()].map(stopPhone)),
    listRunningNames: () =>
      [...stopFunctions.keys()].map(owner => PEOPLE[owner].name).sort(),
  };
}
