import {
  notificationTypeSchema,
  notificationVariantSchema,
  type AppNotification,
} from '@samewhere/contract';
import {expect, test} from 'vitest';
import {describeNotification} from './describeNotification';

function describeWith(fields: Partial<AppNotification>, displayName = 'Ines') {
  return describeNotification({
    id: 'id',
    type: 'message',
    variant: null,
    refId: 'refId',
    actor: {userId: 'userId', displayName, avatar: null},
    subjectTitle: 'Sunrise Hike',
    read: false,
    createdAt: '2027-05-13T09:00:00Z',
    ...fields,
  });
}

test('gives every type its own title', () => {
  const titles = notificationTypeSchema.options.map(
    type => describeWith({type}).title,
  );

  expect(new Set(titles).size).toBe(notificationTypeSchema.options.length);
});

test.each(notificationVariantSchema.exclude(['request']).options)(
  'has wording for variant %s',
  variant => {
    const changedTypes = notificationTypeSchema.options.filter(
      type =>
        describeWith({type, variant}).title !== describeWith({type}).title,
    );

    expect(changedTypes).not.toEqual([]);
  },
);

test('isolates a right-to-left name and drops a direction override', () => {
  expect(describeWith({}, 'ليلى').title).toBe(
    '\u2068ليلى\u2069 has a message for you',
  );
  expect(describeWith({}, 'Ivo\u202E').title).toBe(
    '\u2068Ivo\u2069 has a message for you',
  );
  expect(
    describeWith({type: 'event_cancelled', subjectTitle: 'Gig\u202E'}).title,
  ).toBe('\u2068Gig\u2069 was cancelled');
});

test("caps a tribe's message count at 99+", () => {
  expect(describeWith({type: 'tribe_message', unreadCount: 100}).title).toBe(
    '99+ new messages',
  );
});
