import {emailSchema} from '@samewhere/contract';
import type {AppContext} from '@samewhere/server/infrastructure/context';
import type {MailInbox} from '@samewhere/server/test/mailInbox';
import Fastify from 'fastify';
import {z} from 'zod';
import {LOOPBACK_HOST} from '../preview/previewServer';
import {describeLogin, signInByEmail} from './logins';
import {buildPushScript} from './pushScript';
import type {DemoStatus, PanelData, PanelMail} from './types';

function listMails(inbox: MailInbox): PanelMail[] {
  return inbox.messages
    .map((mail, index) => ({
      recipient: mail.recipients.join(', '),
      subject: mail.subject,
      code: mail.signInCode,
      url: `/dev/mails/${index}`,
    }))
    .reverse();
}

/** Serves the dev panel's `/dev/` routes, apart from the real API. */
export async function startPanelServer(
  context: AppContext,
  inbox: MailInbox,
  getDemoStatus: () => DemoStatus,
) {
  const fastify = Fastify();

  fastify.get('/dev/panel', async (): Promise<PanelData> => ({
    logins: await Promise.all(
      getDemoStatus().logins.map(login => describeLogin(context, login)),
    ),
    scriptedNames: getDemoStatus().scriptedNames,
    mails: listMails(inbox),
    pushScript: await buildPushScript(context),
  }));

  fastify.get<{Params: {index: string}}>(
    '/dev/mails/:index',
    (request, reply) => {
      const mail = inbox.messages[Number(request.params.index)];
      return mail
        ? reply.type('text/html; charset=utf-8').send(mail.html)
        : reply.callNotFound();
    },
  );

  fastify.post('/dev/sessions', request => {
    const {email} = z.object({email: emailSchema}).parse(request.body);
    return signInByEmail(context, inbox, email);
  });

  const url = await fastify.listen({host: LOOPBACK_HOST, port: 0});
  return {url, stopServer: () => fastify.close()};
}
