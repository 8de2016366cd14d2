import type {LocalMessage} from '@samewhere/mobile/src/features/conversations/engine/records';
import type {MessagingEngine} from '@samewhere/mobile/src/features/conversations/engine/messagingEngine';
import {selectPeerRecord} from '@samewhere/mobile/src/features/conversations/engine/state';
import {
  createAcceptance,
  createProposal,
} from '@samewhere/mobile/src/features/conversations/plans/planContent';
import type {AccountSession} from '@samewhere/mobile/src/services/session/accountSession';
import type {PersonKey} from '../content/people';
import type {DemoPlan, PhoneScript} from '../content/types';

export interface Phone extends Pick<
  AccountSession,
  'apiClient' | 'durableStorage' | 'realtime'
> {
  script: PhoneScript;
  engine: MessagingEngine;
  reportError(error: Error): void;
  findUserId(person: PersonKey): Promise<string | null | undefined>;
}

/** Each browser tab has a key of its own, and a script accepts the change without asking. */
async function trustCurrentKey({engine}: Phone, peerId: string) {
  await engine.refreshPeerKey(peerId);
  const {pinnedKey} = selectPeerRecord(engine.store.getState(), peerId);
  if (pinnedKey) {
    await engine.setKeyTrust(peerId, pinnedKey, 'pinned');
  }
}

async function proposePlan(
  {apiClient, engine}: Phone,
  peerId: string,
  {eventTitle, time, meetingPoint, note}: DemoPlan,
) {
  const {items: events} = await apiClient.listOwnEvents();
  const event = events.find(({title}) => title === eventTitle);
  if (event) {
    const localTime = `${event.startLocal.slice(0, 10)}T${time}`;
    await engine.sendMessage(
      peerId,
      createProposal({localTime, meetingPoint, note}),
    );
  }
}

/** A new key means a phone with no history, so its owner gets the openers again. */
export async function sendOpeners(phone: Phone) {
  const {apiClient, durableStorage, engine, script} = phone;
  const {items: conversations} = await apiClient.listConversations();
  for (const {recipient, texts, plan} of script.openers) {
    const recipientId = await phone.findUserId(recipient);
    const peer = conversations.find(
      conversation => conversation.peer.userId === recipientId,
    )?.peer;
    const itemKey = `openerRecipientKey:${recipient}`;
    if (
      !peer?.publicKey ||
      peer.publicKey === (await durableStorage.getItem(itemKey))
    ) {
      continue;
    }
    await trustCurrentKey(phone, peer.userId);
    await durableStorage.setItem(itemKey, peer.publicKey);
    for (const text of texts) {
      await engine.sendMessage(peer.userId, {text});
    }
    if (plan) {
      await proposePlan(phone, peer.userId, plan);
    }
  }
}

/** Accepts a proposed plan, and answers anything else with the script's next reply. */
export async function sendReply(
  phone: Phone,
  peerId: string,
  {id, plan}: LocalMessage,
) {
  const {
    durableStorage,
    engine,
    script: {replies},
  } = phone;
  await trustCurrentKey(phone, peerId);
  if (plan && plan.action !== 'accept') {
    const {plans} = selectPeerRecord(engine.store.getState(), peerId);
    await engine.sendMessage(peerId, createAcceptance(plan, id, plans));
    return;
  }
  const itemKey = `replyCount:${peerId}`;
  const replyCount = Number(await durableStorage.getItem(itemKey));
  await durableStorage.setItem(itemKey, String(replyCount + 1));
  await engine.sendMessage(peerId, {
    text: replies[replyCount % replies.length] ?? replies[0],
  });
}

export async function acceptRequests({apiClient}: Phone) {
  const {items: requests} = await apiClient.listConnections({
    query: {filter: 'incoming_requests'},
  });
  for (const {id: connectionId} of requests) {
    await apiClient.answerConnection({
      params: {connectionId},
      body: {status: 'accepted'},
    });
  }
}

export async function sendRomanticConnects({apiClient}: Phone) {
  const mode = 'romantic';
  const {items: cards} = await apiClient.listExploreCards({query: {mode}});
  for (const {userId} of cards) {
    await apiClient.createConnection({body: {userId, mode}});
  }
}
