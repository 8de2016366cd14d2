import {PAGE_PATHS, REPORT_LIMITS} from '@samewhere/contract';
import html from 'html-template-tag';
import {SESSION_IDLE_TIMEOUT_DAYS} from '../auth/sessions';
import {NOTIFICATION_RETENTION_DAYS} from '../notifications/service';
import {renderMailLink} from './markup';
import {buildPolicyPage} from './policyPage';

export function buildPrivacyPage(supportEmail: string) {
  return buildPolicyPage({
    title: 'Privacy policy',
    description:
      'You trust Samewhere with where you’ll be and who you like. Here is what we store, who sees it and how to remove it.',
    body: html`
      <section class="card">
        <h2>In short</h2>
        <ul>
          <li>
            <strong>No GPS.</strong> You pick your city by hand. We remove
            location data from every photo and video.
          </li>
          <li>
            <strong>We don’t store private messages.</strong> They are
            end-to-end encrypted and kept only on the two phones.
          </li>
          <li>
            <strong>No ads.</strong> The app has no advertising or analytics
            trackers.
          </li>
        </ul>
      </section>
      <h2>What we store, and why</h2>
      <ul>
        <li>
          <strong>To sign you in:</strong> your e-mail address, your Apple
          identifier and an encrypted Apple token if you use Apple, your
          sessions, and the version of the terms you accepted.
        </li>
        <li>
          <strong>To show your profile:</strong> your name, birth date, city,
          bio, photos and video.
        </li>
        <li>
          <strong>To suggest people:</strong> the events you join, with your
          reason and note, your modes and Romantic preferences, who you connect
          with, decline or skip, and roughly when you were recently active.
        </li>
        <li>
          <strong>To run events and tribes:</strong> the events you submit, your
          memberships, tribe messages, photos, reactions, votes and
          notifications. Tribe chat is not end-to-end encrypted.
        </li>
        <li>
          <strong>To relay private messages:</strong> your public key, who you
          have a conversation with, when it was last active and its unread
          count.
        </li>
        <li>
          <strong>To keep people safe:</strong> blocks, reports with a copy of
          what was reported, and a log of moderation actions.
        </li>
      </ul>
      <h2>Who sees what</h2>
      <ul>
        <li>
          Your profile opens for people who share an event, tribe, connection or
          conversation with you, and for admins. If you host an approved event,
          it opens for anyone signed in.
        </li>
        <li>
          Other people see your age, never your birth date, e-mail address, mode
          settings or Romantic preferences.
        </li>
        <li>
          People going to an event see your reason and note. Your main photo can
          appear on the event before someone joins.
        </li>
        <li>A Romantic Connect stays secret unless it is mutual.</li>
        <li>A shared event link shows the event, never who is going.</li>
        <li>
          A block hides both people from each other. We don’t tell the person
          you block.
        </li>
      </ul>
      <h2>Who helps us</h2>
      <p>
        Our e-mail provider delivers your codes. Apple confirms who you are if
        you sign in with Apple. If the app crashes, Google’s Firebase
        Crashlytics receives technical details of the crash and the device,
        without your name, address or messages.
      </p>
      <h2>How long we keep it</h2>
      <p>
        Your data stays until you remove it or delete your account. Records of
        code requests, which hold only keyed hashes of the code, your e-mail
        address and your IP address, go after a day. A session goes after
        ${String(SESSION_IDLE_TIMEOUT_DAYS)} days without use, and an upload
        that you never post after a week.
      </p>
      <p>
        Notifications go after ${String(NOTIFICATION_RETENTION_DAYS)} days. The
        copy of reported text and photos goes
        ${String(REPORT_LIMITS.evidenceRetentionDays)} days after the report is
        decided, even if the account was deleted earlier.
      </p>
      <p>
        <a href="$${PAGE_PATHS.deleteAccount}">Deleting your account</a> takes
        effect at once. That page lists what stays, including the keyed hash
        that keeps a suspension, tribe ban, block or open report in force.
      </p>
      <h2>Your choices</h2>
      <p>
        Edit your profile and modes under You in the app. For a copy of your
        data, a correction or any other privacy request, write to
        $${renderMailLink(supportEmail)}.
      </p>
    `,
  });
}
