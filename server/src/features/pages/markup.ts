import html from 'html-template-tag';

/** `html` drops a plain interpolation in `href`, `src` and `content`; insert this result there with `$$`. */
export function escapeHtml(text: string) {
  return html`${text}`;
}

export function renderMailLink(emailAddress: string) {
  const escapedAddress = escapeHtml(emailAddress);
  return `<a href="mailto:${escapedAddress}">${escapedAddress}</a>`;
}
