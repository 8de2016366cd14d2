import {PAGE_PATHS} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {buildChildSafetyPage} from './childSafetyPage';
import {registerDeletionForm} from './deletionForm';
import {buildDeletionPage} from './deletionPage';
import {sendPage} from './layout';
import {buildPrivacyPage} from './privacyPage';
import {buildTermsPage} from './termsPage';

const PAGE_BUILDER_BY_PATH = {
  [PAGE_PATHS.terms]: buildTermsPage,
  [PAGE_PATHS.privacy]: buildPrivacyPage,
  [PAGE_PATHS.childSafety]: buildChildSafetyPage,
  [PAGE_PATHS.deleteAccount]: buildDeletionPage,
};

export async function registerPagesFeature({context, fastify}: FeatureHost) {
  for (const [path, buildPage] of Object.entries(PAGE_BUILDER_BY_PATH)) {
    const page = buildPage(context.config.supportEmail);
    fastify.get(path, {schema: {hide: true}}, (_request, reply) =>
      sendPage(reply, context, page),
    );
  }
  await fastify.register(registerDeletionForm, {context});
}
