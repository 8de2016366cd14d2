import {
  createAcceptance,
  createCounterProposal,
  createProposal,
} from '@samewhere/mobile/src/features/conversations/plans/planContent';
import {startSuiteServer} from '@samewhere/server/test/suiteServer';
import {expect, test} from 'vitest';
import {startAttendeeDevices} from './messagingDevice';

const server = await startSuiteServer();

const createPlan = meetingPoint => ({
  localTime: '2030-05-18T05:45',
  meetingPoint,
  note: '',
});

function acceptProposal(device, peer, meetingPoint) {
  const {plans} = device.getRecord(peer);
  return device.sendMessage(
    peer,
    createAcceptance(createPlan(meetingPoint), plans.peerProposalId, plans),
  );
}

test('agrees on a counter-proposal and keeps it until a later one is accepted', async () => {
  const [maya, ines] = await startAttendeeDevices(server);
  const listAgreedPoints = () =>
    [maya.getRecord(ines), ines.getRecord(maya)].map(
      ({plans}) => plans.acceptedPlan?.meetingPoint,
    );

  await maya.sendMessage(ines, createProposal(createPlan('Gate')));
  await ines.sendMessage(
    maya,
    createCounterProposal(
      createPlan('Kiosk'),
      ines.getRecord(maya).plans.peerProposalId,
    ),
  );
  expect(maya.getRecord(ines).plans).toMatchObject({
    ownProposalId: null,
    acceptedPlan: null,
  });
  await acceptProposal(maya, ines, 'Kiosk');
  await maya.sendMessage(ines, createProposal(createPlan('Car park')));
  expect(listAgreedPoints()).toEqual(['Kiosk', 'Kiosk']);

  await maya.setOnline(false);
  await acceptProposal(ines, maya, 'Car park');
  expect(listAgreedPoints()).toEqual(['Kiosk', 'Kiosk']);
  await maya.setOnline(true);
  await expect.poll(listAgreedPoints).toEqual(['Car park', 'Car park']);
});

test("shows the same plan on both phones when each accepts the other's at once", async () => {
  const [maya, ines] = await startAttendeeDevices(server);
  await maya.sendMessage(ines, createProposal(createPlan('Gate')));
  await ines.sendMessage(maya, createProposal(createPlan('Kiosk')));

  await Promise.all([
    acceptProposal(maya, ines, 'Kiosk'),
    acceptProposal(ines, maya, 'Gate'),
  ]);

  expect(maya.getRecord(ines).plans.acceptedPlan).not.toBeNull();
  expect(maya.getRecord(ines).plans).toEqual(ines.getRecord(maya).plans);
});

test('rejects an acceptance that alters the proposed meeting point', async () => {
  const [maya, ines] = await startAttendeeDevices(server);
  await maya.sendMessage(ines, createProposal(createPlan('Gate')));

  await acceptProposal(ines, maya, 'Elsewhere');

  expect(maya.getRecord(ines).plans.acceptedPlan).toBeNull();
  expect(ines.getRecord(maya).outbox).toMatchObject([
    {failure: 'undecryptable'},
  ]);
});
