import type {FastifyBaseLogger} from 'fastify';
import type {AppleClient} from './apple';
import type {Config} from './config';
import type {Database} from './database/database';
import type {Mailer} from './mail';
import type {MediaUrls} from './mediaUrls';
import type {Realtime} from './realtime/realtime';

/** What services receive as their first parameter. */
export interface AppContext {
  config: Config;
  database: Database;
  realtime: Realtime;
  mailer: Mailer;
  appleClient: AppleClient | null;
  mediaUrls: MediaUrls;
  logger: FastifyBaseLogger;
  /** The time that every rule uses, in SQL too. */
  getCurrentTime(): Date;
}
