import type {Intent} from '@samewhere/contract';

/** Indexed by the sender's intent, then the recipient's. `{event}` is the shared event's title. */
export const PAIR_OPENERS: Record<Intent, Record<Intent, string[]>> = {
  friends: {
    friends: [
      "I'm hoping to meet new people at {event} too. Want to find each other there?",
      'What made you pick this one? I always like hearing how people end up somewhere.',
      "It's easier to walk in when you know one face. Shall we be that for each other?",
      'Up for a coffee afterwards to compare notes?',
    ],
    activity_partners: [
      "I saw you're after a partner for {event}. I'm going to meet people, so count me in.",
      "What do you usually get up to? I'd happily tag along.",
      'Doing something together beats small talk. Want to team up for this one?',
      'You bring the plan, I bring the conversation. Deal?',
    ],
    group: [
      "I saw you'd like a group for {event}. Room for one more friendly face?",
      "Have you found your people for this one yet? I'd love to say hi either way.",
      'Every group starts with two. Want to meet at the entrance?',
      "I'm going to make a few friends. Shall we introduce each other to whoever we meet?",
    ],
    explore: [
      "Is {event} a first for you? I'd be glad to keep you company.",
      'I like that you signed up for something new. What made you go for it?',
      'New things are more fun with someone to talk to. Want to meet there?',
      "What's the best thing you've tried on a whim?",
    ],
  },
  activity_partners: {
    friends: [
      "I'm looking for someone to do {event} with, and you're up for meeting people. Team up?",
      'I make my best friends by doing things together. Want to start with this one?',
      'Shall we meet a little early and say hi properly?',
      "What else are you into? I'm always looking for the next plan.",
    ],
    activity_partners: [
      'Want to meet 10 minutes early and start together?',
      'How are you getting to {event}? We could go together.',
      "I'm after a regular partner too. How often do you get out?",
      "Do you take it easy or go all in? I'd like to know what I'm signing up for.",
    ],
    group: [
      "I'm after a partner for {event} and you'd like a group. Shall we start with the two of us?",
      "If your group needs someone to pick a time and a place, that's me.",
      'Want to meet a bit early and find the others together?',
      'If this one goes well, would you be up for making it a regular thing?',
    ],
    explore: [
      "Trying {event} for the first time? I'm looking for a partner, at whatever pace suits you.",
      'Want to meet a little early, so we can get our bearings together?',
      'Which part are you most curious about? We could start there.',
      "If you end up liking it, I'm looking for someone to go again with.",
    ],
  },
  group: {
    friends: [
      "I'm hoping to get a few people together for {event}. Want to be one of them?",
      'A small group is an easy way to make friends. Shall we find each other there?',
      "Are you coming on your own or with someone? Everyone's welcome.",
      'I was thinking of rounding up a few of us for a bite afterwards. Interested?',
    ],
    activity_partners: [
      "You're after a partner for {event} and I'd like a group. How do you feel about three or four?",
      'You sound like someone with a plan. Where should a few of us meet?',
      'Want to pair up first and see who else joins in?',
      "I'd love a regular crew for things like this. Would you be in?",
    ],
    group: [
      'We both want a group for {event}. Shall we get one going?',
      "Where's a good spot for everyone to find each other?",
      "Are you the one who makes the plan or the one who says yes to it? We'll need both.",
      'Should we get the group together before it starts, or for a bite afterwards?',
    ],
    explore: [
      'If {event} is new to you, a small group makes it easy. Want to come along with me?',
      "I'm hoping to go with a few others, and first-timers are very welcome. Interested?",
      'What would you like to try first? We could build the plan around it.',
      'Want to start together and wander off whenever something catches your eye?',
    ],
  },
  explore: {
    friends: [
      "{event} is new to me, and I'd love to know one person there. Want to try it together?",
      'Have you been to anything like this before? Any tips for a first-timer?',
      "I'm trying new things and you're meeting new people. We could do both at once.",
      "What's one place in town you think everyone should try?",
    ],
    activity_partners: [
      "I'm new to this, but keen. Would you take a beginner as your partner for {event}?",
      "What's one thing you wish you'd known the first time?",
      'Is there anything I should bring or do beforehand?',
      'Could we meet a little early, so you can show me how it works?',
    ],
    group: [
      "{event} is a first for me, and I'd rather not do it alone. Could I try it with you?",
      'Any tips for someone who has no idea what to expect?',
      'Does your group have room for a curious beginner?',
      "Where are you all meeting? I'd love to come and say hi.",
    ],
    explore: [
      'Sounds like {event} is new to both of us. Want to try it together?',
      "Picked up any tips so far? I'm going in knowing nothing.",
      'Two first-timers are braver than one. Meet at the entrance?',
      "What's next on your list of things to try? I'm collecting ideas.",
    ],
  },
};
