import {PAGE_PATHS, SIGN_IN_CODE_LIFETIME_MINUTES} from '@samewhere/contract';
import html from 'html-template-tag';
import type {PageContent} from './layout';
import {renderMailLink} from './markup';
import {buildPolicyPage} from './policyPage';

interface DeletionFormState {
  step: 'email' | 'code';
  email: string;
  eraseMessages?: boolean;
  errorMessage?: string;
}

function renderEmailFields({email}: DeletionFormState) {
  return html`
    <p>
      We’ll send a code to confirm that the account is yours. If you use Apple’s
      Hide My Email, enter that address.
    </p>
    <label
      >E-mail address
      <input
        name="email"
        type="email"
        autocomplete="email"
        required
        value="${email}"
    /></label>
    <button class="button">Send me a code</button>
  `;
}

function renderCodeFields({email, eraseMessages}: DeletionFormState) {
  return html`
    <p>
      Enter the code we sent to <strong>${email}</strong>. It works for
      ${String(SIGN_IN_CODE_LIFETIME_MINUTES)} minutes.
    </p>
    <input name="email" type="hidden" value="${email}" />
    <label
      >Code
      <input
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        required
    /></label>
    <label class="checkbox"
      ><input
        name="eraseMessages"
        type="checkbox"
        ${eraseMessages ? 'checked' : ''} />
      Also erase my tribe messages</label
    >
    <button class="button destructive">Delete my account for good</button>
    <a class="button secondary" href="$${PAGE_PATHS.deleteAccount}"
      >Start again</a
    >
  `;
}

export function buildDeletionPage(
  supportEmail: string,
  form: DeletionFormState = {step: 'email', email: ''},
) {
  return buildPolicyPage({
    title: 'Delete your account',
    description:
      'In the Samewhere app, open You and choose Delete account. It takes effect at once and can’t be undone.',
    body: html`
      <form class="card" method="post">
        <h2>Or delete it here</h2>
        $${form.errorMessage ? html`<p class="error" role="alert">${form.errorMessage}</p>` : ''}
        $${form.step === 'email' ? renderEmailFields(form) : renderCodeFields(form)}
      </form>
      <h2>What is deleted</h2>
      <ul>
        <li>
          Your profile, photos, video, preferences, e-mail address and public
          key. Your Apple sign-in is revoked.
        </li>
        <li>
          Your places at events, tribe memberships, connections, conversations,
          notifications and the blocks you made.
        </li>
        <li>The private messages on your phone, when the app next connects.</li>
      </ul>
      <p>
        Upcoming events that you host are cancelled, and tribes that you own
        pass to another member.
      </p>
      <h2>What stays</h2>
      <ul>
        <li>
          Your tribe messages, under “Deleted user”, unless you choose to erase
          them or your account is suspended. Published events stay without your
          name.
        </li>
        <li>Private messages already delivered to other people’s phones.</li>
        <li>
          Reports, with a copy of what was reported, and the moderation log.
        </li>
        <li>
          If you are suspended, banned or timed out in a tribe, blocked by
          someone, or named in a report that isn’t decided yet: that record and
          a keyed hash of your sign-in identity, for as long as it applies, so
          that signing up again doesn’t lift it.
        </li>
      </ul>
      <p>Can’t receive the code? Write to $${renderMailLink(supportEmail)}.</p>
    `,
  });
}

export function buildDeletionResultPage(hadAccount: boolean): PageContent {
  const [title, message] = hadAccount
    ? [
        'Your account is deleted',
        'Thank you for giving Samewhere a try. You’re welcome back any time.',
      ]
    : ['Nothing to delete', 'No Samewhere account uses that e-mail address.'];
  return {
    title,
    body: html`<h1>${title}</h1>
      <p>${message}</p>`,
  };
}
