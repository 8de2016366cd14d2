import {sessionSchema, type Session} from '@samewhere/contract';
import type {SecureStorage} from '../../platform/types';
import {readJsonItem} from '../storage';

const SESSION_KEY = 'session';

export function loadSession(secureStorage: SecureStorage) {
  return readJsonItem(secureStorage, SESSION_KEY, sessionSchema);
}

export function saveSession(secureStorage: SecureStorage, session: Session) {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession(secureStorage: SecureStorage) {
  return secureStorage.removeItem(SESSION_KEY);
}
