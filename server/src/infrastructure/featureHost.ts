import type {FastifyInstance} from 'fastify';
import type {AppContext} from './context';
import type {Router} from './http/router';
import type {JobRunner} from './jobs';
import type {SocketRouter} from './realtime/socketRouter';

/** Where a feature registers its routes, socket handlers and jobs. */
export interface FeatureHost {
  context: AppContext;
  router: Router;
  socketRouter: SocketRouter;
  jobRunner: JobRunner;
  /** For hooks and for responses other than JSON: media files, web pages and calendar files. */
  fastify: FastifyInstance;
}
