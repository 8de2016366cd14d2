import html from 'html-template-tag';
import {renderMailLink} from './markup';
import {buildPolicyPage} from './policyPage';

export function buildChildSafetyPage(supportEmail: string) {
  return buildPolicyPage({
    title: 'Child safety standards',
    description:
      'Samewhere is for adults only. Child sexual abuse and exploitation are prohibited in every part of it.',
    body: html`
      <section class="card">
        <h2>Report a concern</h2>
        <p>
          <strong
            >If a child is in immediate danger, call the emergency services
            first.</strong
          >
        </p>
        <ol>
          <li>
            In the app, open the profile, event or tribe, or press and hold the
            tribe message.
          </li>
          <li>
            Choose <strong>Report</strong> and say that it concerns a child. The
            person isn’t told who reported them.
          </li>
        </ol>
        <p>
          You can also write to our child safety contact,
          $${renderMailLink(supportEmail)}. Say where you saw the material, and
          never attach or forward it.
        </p>
      </section>
      <h2>What is prohibited</h2>
      <ul>
        <li>
          Sharing, requesting or linking to child sexual abuse material, whether
          real or generated.
        </li>
        <li>
          Grooming, sextortion, trafficking or sexualizing a minor in any way.
        </li>
        <li>
          Using Samewhere while under 18, or creating an account for someone who
          is.
        </li>
      </ul>
      <h2>How Samewhere protects children</h2>
      <p>
        Everyone gives a birth date before they can join an event. Anyone under
        18 is refused, and the date can’t be changed afterwards. We don’t check
        identity documents.
      </p>
      <p>
        Admins review every event, and a filter holds sexual solicitation in
        tribe chat for review. Photos and videos aren’t scanned automatically,
        and we can’t read private messages, so your reports matter.
      </p>
      <h2>What happens after a report</h2>
      <p>
        An admin reviews it, removes the content and suspends the account
        responsible. We keep the report as evidence, pass confirmed abuse
        material to the National Center for Missing &amp; Exploited Children or
        the responsible national authority, and cooperate with the police as the
        law requires.
      </p>
    `,
  });
}
