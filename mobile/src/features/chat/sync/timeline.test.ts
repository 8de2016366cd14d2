import {expect, test} from 'vitest';
import {createTimeline} from './timeline';

const MASKED_COPY = {id: 'id', sequence: 1, revision: 1, text: '@someone'};
const UNMASKED_COPY = {
  ...MASKED_COPY,
  text: '@Ines',
  mentions: [{userId: 'ines', name: 'Ines'}],
};

test.each([
  ['before', [UNMASKED_COPY, MASKED_COPY]],
  ['after', [MASKED_COPY, UNMASKED_COPY]],
])(
  'masks a mention when an acknowledgement that predates the block arrives %s the broadcast',
  (_order, copies) => {
    const timeline = createTimeline({
      revision: 0,
      startSequence: 0,
      messages: [],
    });

    copies.forEach(copy => timeline.mergeMessages([copy]));

    expect(timeline.getDisplayedMessages()).toEqual([MASKED_COPY]);
  },
);
