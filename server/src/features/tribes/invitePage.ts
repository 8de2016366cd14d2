import {inviteCodeSchema} from '@samewhere/contract';
import html from 'html-template-tag';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {sendPage, type PageContent} from '../pages/layout';
import {buildVisibilityCondition} from '../safety/visibility';

interface InviteRow {
  inviteCode: string;
  name: string;
  description: string;
  memberCount: number;
  coverId: string | null;
  eventTitle: string | null;
}

const INVALID_INVITE_PAGE: PageContent = {
  title: 'Invite not found',
  body: html`<h1>This invite link no longer works</h1>
    <p>
      It may have been reset, or the tribe may have closed. Ask the person who
      sent it for a new one.
    </p>`,
};

function findInvite({database}: AppContext, inviteCode: string) {
  return database.queryOptionalRow<InviteRow>(sql`
    SELECT tribe.invite_code, tribe.name, tribe.description, tribe.member_count,
           coalesce(tribe.cover_id, event.cover_id) AS cover_id, event.title AS event_title
      FROM tribes tribe LEFT JOIN events event ON event.id = tribe.event_id AND event.status = 'approved'
           AND ${buildVisibilityCondition(sql`NULL::uuid`, sql`event.host_id`)}
     WHERE tribe.invite_code = ${inviteCode} AND tribe.closed_at IS NULL`);
}

function renderInvitePage(
  context: AppContext,
  {inviteCode, name, description, memberCount, coverId, eventTitle}: InviteRow,
): PageContent {
  const imageUrl = context.mediaUrls.signOptionalImage(coverId)?.url;
  const memberText = `${memberCount.toLocaleString('en')} ${memberCount === 1 ? 'member' : 'members'}`;
  return {
    title: `Join ${name}`,
    description: description || `A tribe of ${memberText} on Samewhere.`,
    imageUrl,
    body: html`$${imageUrl ? html`<img class="cover" src="$${imageUrl}" alt="" />` : ''}
      <p class="overline">You’re invited to a tribe</p>
      <h1 dir="auto">${name}</h1>
      <p>
        <span class="tag">${memberText}</span>
        $${eventTitle ? html`<span class="tag" dir="auto">${eventTitle}</span>` : ''}
      </p>
      <p class="multiline" dir="auto">${description}</p>
      <a class="button" href="samewhere://invites/$${inviteCode}"
        >Open in Samewhere</a
      >
      <p>
        Tribes are group chats for people going to the same places. New here?
        Install Samewhere on your phone, then open this link again. Your invite
        waits while you sign up.
      </p>`,
  };
}

/** The page behind an invite link, for people without the app and for link previews. It names no member. */
export function registerInvitePage({context, fastify}: FeatureHost) {
  fastify.get<{Params: {inviteCode: string}}>(
    '/i/:inviteCode',
    {schema: {hide: true}},
    async ({params}, reply) => {
      const inviteCode = inviteCodeSchema.safeParse(params.inviteCode).data;
      const invite = inviteCode ? await findInvite(context, inviteCode) : null;
      reply
        .header('x-robots-tag', 'noindex')
        .header('cache-control', 'no-store');
      return invite
        ? sendPage(reply, context, renderInvitePage(context, invite))
        : sendPage(reply.code(404), context, INVALID_INVITE_PAGE);
    },
  );
}
