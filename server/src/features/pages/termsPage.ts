import {PAGE_PATHS} from '@samewhere/contract';
import html from 'html-template-tag';
import {renderMailLink} from './markup';
import {buildPolicyPage} from './policyPage';

export function buildTermsPage(supportEmail: string) {
  return buildPolicyPage({
    title: 'Terms and community rules',
    description:
      'Samewhere helps adults meet other people going to the same events. By signing in, you accept these terms.',
    body: html`
      <section class="card">
        <h2>Community rules</h2>
        <p>
          We don’t tolerate objectionable content or abusive behaviour, in
          profiles, events, tribes or private messages.
        </p>
        <ul>
          <li>
            <strong>Be yourself.</strong> Use your own name, age and photos.
            Don’t impersonate anyone.
          </li>
          <li>
            <strong>Be kind.</strong> No harassment, bullying, threats, hate
            speech or calls to violence. When someone says no, stop.
          </li>
          <li>
            <strong>Keep it decent.</strong> No nudity, sexual content or sexual
            solicitation, and nothing that
            <a href="$${PAGE_PATHS.childSafety}">endangers a child</a>.
          </li>
          <li>
            <strong>No spam or scams.</strong> Don’t advertise, ask strangers
            for money or offer anything illegal.
          </li>
          <li>
            <strong>Respect privacy.</strong> Don’t share someone’s details,
            messages or whereabouts without their consent.
          </li>
          <li>
            <strong>Post real events.</strong> Describe them honestly, and
            cancel them in the app if plans change.
          </li>
        </ul>
      </section>
      <h2>Your account</h2>
      <p>
        You must be 18 or older. An account is for one person and works on one
        phone at a time. Keep your sign-in codes to yourself. You can
        <a href="$${PAGE_PATHS.deleteAccount}">delete your account</a> whenever
        you like.
      </p>
      <h2>Your content</h2>
      <p>
        What you post stays yours. You allow us to store it, resize it and show
        it to the people you share it with, as the
        <a href="$${PAGE_PATHS.privacy}">privacy policy</a> describes. Only post
        what you have the right to share.
      </p>
      <h2>How the rules are enforced</h2>
      <ul>
        <li>An admin reviews every event before it is listed.</li>
        <li>
          A filter checks the text of tribe messages before delivery and holds
          some for a moderator. You always see when your message is held.
        </li>
        <li>
          You can report a person, tribe message, event or tribe, and block
          anyone. A message that three members report is hidden until it is
          reviewed.
        </li>
        <li>
          Tribe moderators can remove messages and time out or remove members.
          Admins can remove content and suspend accounts.
        </li>
      </ul>
      <p>
        Deleting your account and signing up again doesn’t lift a suspension, a
        tribe ban or someone else’s block.
      </p>
      <h2>Meeting in person</h2>
      <p>
        Hosts run their own events, and we don’t verify anyone’s identity or
        background. Meet in public, tell a friend where you’re going, and call
        the emergency services if you feel in danger.
      </p>
      <h2>Our responsibility</h2>
      <p>
        Samewhere is provided as it is, and may sometimes be unavailable.
        Nothing here limits the rights that the law gives you. When these terms
        change, we publish them here with a new date.
      </p>
      <h2>Questions and appeals</h2>
      <p>
        If you think we got a decision wrong, write to
        $${renderMailLink(supportEmail)}.
      </p>
    `,
  });
}
