import type {DemoThread} from '../types';

export const HIKE_CHAT: DemoThread[] = [
  {
    hoursAgo: 74,
    messages: [
      {
        author: 'leila',
        text: 'Welcome, early risers! Ask anything here. There are no silly questions, only silly footwear.',
      },
      {
        author: 'leila',
        text: 'We set off at 06:00. Bring a torch.',
        isPinned: true,
        reactions: {'👍': ['ines', 'kofi', 'maya', 'hana', 'luca']},
      },
      {
        author: 'arjun',
        text: 'How hard is it, honestly? I get out of breath on the way up to Graça',
      },
      {
        author: 'gil',
        text: 'Nobody wants you there. Stay home.',
        report: {reporters: ['hana', 'priya', 'aiko'], reason: 'harassment'},
        banReason: 'Telling a beginner to stay home',
      },
      {
        author: 'leila',
        text: 'If you can do Graça, you can do this. We stop three times and I walk at the back.',
        replyTo: 'arjun',
        reactions: {'❤️': ['arjun', 'amara', 'priya', 'maya']},
      },
      {
        author: 'hana',
        text: 'And I stop for every fern, so you’ll have plenty of rests',
      },
    ],
  },
  {
    hoursAgo: 26,
    messages: [
      {author: 'maya', text: 'Trainers OK, or is it proper boots?'},
      {
        author: 'luca',
        text: 'Trainers are fine if they have some grip. The last bit is bare rock.',
        replyTo: 'maya',
        reactions: {'🙏': ['maya']},
      },
      {
        author: 'nico',
        text: 'Cheap festival passes, today only. Message me to pay.',
        report: {reporters: ['luca', 'nia'], reason: 'spam'},
      },
      {
        author: 'zoe',
        text: 'I can bring the croissants that come out too ugly to sell',
        reactions: {'🙌': ['dev', 'theo', 'henrik', 'amara', 'kofi']},
      },
      {
        author: 'theo',
        text: 'I have never wanted a baker to have a bad day so much',
      },
    ],
  },
  {
    hoursAgo: 3,
    messages: [
      {
        author: 'ines',
        text: 'Checked the trail today. All clear!',
        image: 'hike',
        reactions: {
          '😍': ['maya', 'amara', 'aiko', 'hana', 'leila', 'zoe'],
          '🙌': ['kofi', 'luca', 'arjun'],
        },
      },
      {
        author: 'bruno',
        text: 'SKIP THE HIKE AND COME TO KARAOKE!!! KARAOKE!!!',
        isRemoved: true,
        timeoutReason: 'Third karaoke advert this week',
      },
    ],
  },
  {
    hoursAgo: 0.3,
    isUnread: true,
    messages: [
      {author: 'dev', text: 'Worth the 5 am alarm, then', replyTo: 'ines'},
      {author: 'yuki', text: 'Trail map is here: example.com/ridge'},
      {
        author: 'kofi',
        text: '@Maya I have two spare seats if you still need a lift',
        mentions: ['maya'],
      },
      {
        author: 'kofi',
        text: 'Where do we meet?',
        poll: {
          'Station, 05:15': [
            'ines',
            'dev',
            'amara',
            'hana',
            'arjun',
            'priya',
            'zoe',
            'kofi',
          ],
          'Trailhead, 05:50': ['luca', 'aiko', 'henrik'],
        },
      },
    ],
  },
];
