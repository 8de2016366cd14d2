import {expect, test} from 'vitest';
import {formatLastMessage, sortTribesByActivity} from './tribeText';

const wrapInIsolate = (text: string) => `\u2068${text}\u2069`;
const formatPreview = (fields: object) =>
  formatLastMessage(
    {
      lastMessage: {
        senderId: 'sender',
        senderName: 'Ines',
        kind: 'text',
        text: '',
        ...fields,
      },
    },
    'viewer',
  );

test('isolates a right-to-left name from the message', () => {
  expect(formatPreview({senderName: 'ليلى', text: 'Gate 4 at 19:30!'})).toBe(
    `${wrapInIsolate('ليلى')}: ${wrapInIsolate('Gate 4 at 19:30!')}`,
  );
});

test('removes a direction override from a name', () => {
  expect(formatPreview({senderName: 'Ivo\u202E', text: 'See you soon'})).toBe(
    `${wrapInIsolate('Ivo')}: ${wrapInIsolate('See you soon')}`,
  );
});

test('names the viewer, a deleted author, a photo and a poll', () => {
  expect(formatPreview({senderId: 'viewer', kind: 'image'})).toBe('You: Photo');
  expect(
    formatPreview({
      senderId: null,
      senderName: null,
      kind: 'poll',
      text: 'When?',
    }),
  ).toBe(`${wrapInIsolate('Deleted user')}: Poll · ${wrapInIsolate('When?')}`);
});

test('orders tribes by the later of joining and the last message', () => {
  const tribes = [
    {id: 'empty', joinedAt: '2027-01-02T00:00:00Z', lastMessage: null},
    {
      id: 'joined',
      joinedAt: '2027-01-03T00:00:00Z',
      lastMessage: {createdAt: '2027-01-01T00:00:00Z'},
    },
    {
      id: 'active',
      joinedAt: '2027-01-01T00:00:00Z',
      lastMessage: {createdAt: '2027-01-04T00:00:00Z'},
    },
  ];

  expect(sortTribesByActivity(tribes).map(({id}) => id)).toEqual([
    'active',
    'joined',
    'empty',
  ]);
});
