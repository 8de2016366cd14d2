import {SIGN_IN_CODE_LIFETIME_MINUTES} from '@samewhere/contract';
import html from 'html-template-tag';
import {renderMailLink} from '../pages/markup';

const WORDING_BY_PURPOSE = {
  sign_in: {
    subjectSuffix: 'is your Samewhere sign-in code',
    heading: 'Your sign-in code',
    instruction: 'Enter this code in the Samewhere app to sign in.',
  },
  delete_account: {
    subjectSuffix: 'is your code to delete your Samewhere account',
    heading: 'Delete your account?',
    instruction:
      'Enter this code on the deletion page to permanently delete your Samewhere account.',
  },
};

export type CodePurpose = keyof typeof WORDING_BY_PURPOSE;

const VALIDITY_NOTE = `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Never share it: we will never ask you for it.`;
const UNREQUESTED_NOTE =
  'Didn’t ask for this? You can ignore this e-mail. Nothing happens without the code.';

/** Mail clients need table layout and inline styles. The message loads no remote content. */
export function buildCodeMail(
  code: string,
  purpose: CodePurpose,
  supportEmail: string,
) {
  const {subjectSuffix, heading, instruction} = WORDING_BY_PURPOSE[purpose];
  return {
    subject: `${code} ${subjectSuffix}`,
    text: [
      `Your Samewhere code is ${code}`,
      `${instruction} ${VALIDITY_NOTE}`,
      UNREQUESTED_NOTE,
      `Need help? Write to ${supportEmail}`,
    ].join('\n\n'),
    html: html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${heading}</title>
        </head>
        <body
          style="margin:0;padding:32px 16px;background:#f4f5f9;color:#12151d;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
          <table
            role="presentation"
            align="center"
            width="100%"
            cellpadding="0"
            cellspacing="0"
            style="max-width:480px">
            <tr>
              <td style="padding:0 8px 16px;font-size:20px;font-weight:800">
                Samewhere
              </td>
            </tr>
            <tr>
              <td
                style="padding:32px 28px;border-radius:20px;background:#ffffff">
                <h1 style="margin:0 0 8px;font-size:24px">${heading}</h1>
                <p style="margin:0;color:#4a5266">${instruction}</p>
                <p
                  style="margin:24px 0;padding:16px;border-radius:14px;background:#eef0ff;font:700 36px/1.3 Menlo,Consolas,monospace;letter-spacing:8px;text-align:center">
                  ${code}
                </p>
                <p style="margin:0;color:#4a5266;font-size:14px">
                  ${VALIDITY_NOTE}
                </p>
              </td>
            </tr>
            <tr>
              <td style="padding:16px 8px;color:#4a5266;font-size:13px">
                ${UNREQUESTED_NOTE} Need help? Write to
                $${renderMailLink(supportEmail)}
              </td>
            </tr>
          </table>
        </body>
      </html>`,
  };
}
