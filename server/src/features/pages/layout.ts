import {PAGE_PATHS} from '@samewhere/contract';
import type {FastifyReply} from 'fastify';
import html from 'html-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {escapeHtml, renderMailLink} from './markup';
import {STYLESHEET} from './stylesheet';

export interface PageContent {
  title: string;
  description?: string;
  /** The absolute URL of the link preview's image. */
  imageUrl?: string | null;
  /** Markup built with `html-template-tag`, including the `h1`. Every other field is plain text. */
  body: string;
}

const APP_MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="32" height="32" aria-hidden="true">
<rect width="1024" height="1024" rx="256" fill="#3A64CB"/><g fill="none" stroke-width="104" stroke-linecap="round">
<path stroke="#FFF" d="M668 252H420a130 130 0 0 0 0 260H512"/><path stroke="#FFB08F" d="M356 772H604a130 130 0 0 0 0-260H512"/></g>
<circle cx="512" cy="512" r="112" fill="#3A64CB"/><circle cx="512" cy="512" r="58" fill="none" stroke="#FFF" stroke-width="48"/></svg>`;
const ICON_LINK = `<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(APP_MARK_SVG)}">`;
const STYLE_ELEMENT = `<style>${STYLESHEET}</style>`;

/** Sends a public page in the shared layout, with link preview tags. */
export function sendPage(
  reply: FastifyReply,
  {config}: Pick<AppContext, 'config'>,
  {
    title,
    description = 'Meet the people going where you’re going.',
    imageUrl,
    body,
  }: PageContent,
) {
  return reply.type('text/html; charset=utf-8').send(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title} · Samewhere</title>
          <meta name="description" content="$${escapeHtml(description)}" />
          <meta property="og:site_name" content="Samewhere" />
          <meta property="og:type" content="website" />
          <meta property="og:title" content="$${escapeHtml(title)}" />
          <meta
            property="og:description"
            content="$${escapeHtml(description)}" />
          <meta
            name="twitter:card"
            content="$${imageUrl ? 'summary_large_image' : 'summary'}" />
          $${imageUrl ? html`<meta property="og:image" content="$${escapeHtml(imageUrl)}" />` : ''}
          $${ICON_LINK} $${STYLE_ELEMENT}
        </head>
        <body>
          <header>$${APP_MARK_SVG} Samewhere</header>
          <main>$${body}</main>
          <footer>
            <a href="$${PAGE_PATHS.terms}">Terms</a>
            <a href="$${PAGE_PATHS.privacy}">Privacy</a>
            <a href="$${PAGE_PATHS.childSafety}">Child safety</a>
            <a href="$${PAGE_PATHS.deleteAccount}">Delete account</a>
            $${renderMailLink(config.supportEmail)}
          </footer>
        </body>
      </html>`,
  );
}
