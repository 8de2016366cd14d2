import html from 'html-template-tag';

/** `html` drops a plain interpolation inside `href`, so the address is escaped first and then inserted as markup. */
export function renderMailLink(emailAddress: string) {
  const escapedAddress = html`${emailAddress}`;
  return `<a href="mailto:${escapedAddress}">${escapedAddress}</a>`;
}
