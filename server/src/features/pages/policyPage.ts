import html from 'html-template-tag';
import type {PageContent} from './layout';
import {TERMS_VERSION} from './termsVersion';

const UPDATE_DATE = new Date(TERMS_VERSION).toLocaleDateString('en-GB', {
  dateStyle: 'long',
  timeZone: 'UTC',
});

/** Puts the version date, `title` and `description` above `body`. */
export function buildPolicyPage({
  title,
  description,
  body,
}: PageContent & {description: string}): PageContent {
  return {
    title,
    description,
    body: html`<p class="overline">Updated ${UPDATE_DATE}</p>
      <h1>${title}</h1>
      <p>${description}</p>
      $${body}`,
  };
}
