import type {FastifyInstance} from 'fastify';
import type {Config} from '../../infrastructure/config';

const ANDROID_PACKAGE_NAME = 'app.samewhere';
const APP_LINK_PATHS = ['/e/*', '/i/*'];

/** Serves the files from which iOS and Android learn that event and invite links open the app. */
export function registerAppLinkRoutes(
  fastify: FastifyInstance,
  {apple, androidCertificateFingerprints}: Config,
) {
  const options = {schema: {hide: true}};

  fastify.get('/.well-known/apple-app-site-association', options, () => ({
    applinks: {
      details: apple
        ? [
            {
              appIDs: [`${apple.teamId}.${apple.clientId}`],
              components: APP_LINK_PATHS.map(path => ({'/': path})),
            },
          ]
        : [],
    },
  }));

  fastify.get('/.well-known/assetlinks.json', options, () =>
    androidCertificateFingerprints.map(fingerprint => ({
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: [fingerprint],
      },
    })),
  );
}
