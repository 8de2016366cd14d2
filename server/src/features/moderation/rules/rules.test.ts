import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {findHoldReason} from '.';

const NEW_MEMBER = {blockedWords: [], isNewMember: true};
const ESTABLISHED_MEMBER = {blockedWords: [], isNewMember: false};

const DELIVERED_MESSAGES = {
  'casual swearing': [
    'That set was fucking amazing',
    'holy shit, the queue',
    'this hill is a bitch',
    'f*ck, I missed the bus',
    "you're the shit",
    'I danced my ass off',
    'love you bitches',
    'some asshole took my spot',
    "I'm such an idiot",
    'lucky bastard!',
    'that set will blow me away',
    'fuck me that was loud',
    'what the fuck you doing here, so good to see you',
  ],
  idioms: [
    "I'll shoot you a text",
    "I'll beat you to the bar",
    'this DJ is killing it',
    'those stairs will kill you',
    'you should hang out with us',
    "I'm going to cut you a slice",
    'a chink in the armour',
    "I don't hate you",
    'you are not stupid',
    'shut up, no way!',
    'Sex Pistols tribute at 9',
    'two Maine Coons',
    'je suis en retard',
  ],
  'statements about identity': [
    'I am gay and new in town',
    'Black women are leading the panel',
    'any Muslims looking for a prayer room?',
    'trans people are not disgusting',
    "I hate women's shoes",
  ],
  'names and places': [
    'Scunthorpe, Penistone and Fukuoka',
    'Niger or Nigeria?',
    'Coon Rapids',
    'Río Negro',
    'Morón',
    'Are you Dick?',
    'thank you Kike',
    'Ms Van Dyke and Mr Cummings',
    'Привет, как дела?',
    '今晚七点见',
  ],
  'numbers and punctuation': [
    'Gate 4 at 19:30!',
    '20.03.2027 18.00-22.30',
    '2027-03-20 10:00 - 12:00',
    'tickets are €25.50, or $30 at the door',
    'we are at 38.722252, -9.139337',
    'I went in 2022 2023 2024',
    '1 000 000 000 people here',
    'bus 714, 727 or 751',
    'see you there.it was fun',
    'ok...co-op first',
    "I'll pay for the first round",
    'can we pay by card?',
    '10 9 8 7 6 5 4 3 2 1',
  ],
};

const ABUSIVE_MESSAGES = {
  slur: [
    'shut up faggot',
    'what a r3tard',
    'little retard',
    'reetarrded',
    'f a g g o t',
    'faaaggggot',
    'ＦＡＧＧＯＴ',
    'fag\u200bgot',
    'you dirty paki',
  ],
  threat: [
    "I'm gonna kill you",
    'kys',
    'I will k.i.l.l you',
    'hope u die',
    'I know where you live',
    'kill all Muslims',
  ],
  insult: [
    'you are a fucking idiot',
    'u r an 1d10t',
    'f*ck you',
    'f*** off',
    'fuuuuck youuu',
    'you b!tch',
    'you a$$hole',
    'you are a b i t c h',
    'you \u0456d\u0456\u043et',
    'fück you',
    'nice one, loser',
    'immigrants are vermin',
    'I hate gay people',
  ],
  sexual: [
    'send nudes',
    'wanna have sex?',
    'suck my d1ck',
    "I'm so horny",
    'show me your tits',
  ],
};

const SPAM_MESSAGES = {
  link: [
    'https://example.com/x',
    'WWW.EXAMPLE.ORG',
    'go to example.com!',
    'example.me/deals',
    'example dot com',
    'example[.]com',
  ],
  phone: [
    '+351 912 345 678',
    '(202) 555-0143',
    '06.12.34.56.78',
    'call me on 555-0143',
    'text WIN to 87121',
    'nine one two five five five six one eight',
  ],
  payment: [
    'venmo me',
    'send me €40 for the ticket',
    'pay me first',
    '$ticketguy',
    'PT50 0002 0123 1234 5678 9015 4',
  ],
};

describe.each(Object.entries(DELIVERED_MESSAGES))(
  'delivers %s',
  (_kind, texts) => {
    test.each(texts)('%s', text => {
      expect(findHoldReason(text, NEW_MEMBER)).toBeNull();
    });
  },
);

describe.each(Object.entries(ABUSIVE_MESSAGES))(
  'holds as %s from any member',
  (expectedReason, texts) => {
    test.each(texts)('%s', text => {
      expect(findHoldReason(text, ESTABLISHED_MEMBER)).toBe(expectedReason);
    });
  },
);

describe.each(Object.entries(SPAM_MESSAGES))(
  'holds as %s only from a new member',
  (expectedReason, texts) => {
    test.each(texts)('%s', text => {
      expect(findHoldReason(text, NEW_MEMBER)).toBe(expectedReason);
      expect(findHoldReason(text, ESTABLISHED_MEMBER)).toBeNull();
    });
  },
);

describe('blocked words', () => {
  test.each([
    ['spoiler', 'No SPOILER, please'],
    ['spoiler', 'sp0iler ahead'],
    ['spoiler', 's p o i l e r'],
    ['after party', 'the After-Party is on'],
    ['билет', 'Продам БИЛЕТ!'],
    ['تذكرة', 'عندي تذكرة للبيع'],
    ['黄牛', '我是黄牛党'],
    ['vip', '卖VIP票'],
    ['ตั๋ว', 'ขายตั๋วราคาถูก'],
    ['café', 'cafe\u0301 at 5'],
    ['straße', 'STRASSE'],
    ['izmir', 'İZMİR'],
    ['🍆', 'hey🍆'],
    ['c++', 'I write C++ daily'],
  ])('holds %s in "%s"', (word, text) => {
    expect(
      findHoldReason(text, {blockedWords: [word], isNewMember: false}),
    ).toBe('blocked_word');
  });

  test.each([
    ['art', 'the party starts'],
    ['кот', 'который час'],
    ['कम', 'कमरा'],
    ['.*', 'anything'],
    ['c++', 'plan c'],
    ['\u200b', 'hello'],
  ])('does not find %s in "%s"', (word, text) => {
    expect(
      findHoldReason(text, {blockedWords: [word], isNewMember: false}),
    ).toBeNull();
  });
});

test('still holds a threat after arbitrary text, with arbitrary blocked words', () => {
  const arbitraryText = fc.string({unit: 'binary', maxLength: 200});
  fc.assert(
    fc.property(
      arbitraryText,
      fc.array(arbitraryText),
      (text, blockedWords) => {
        expect(
          findHoldReason(`${text} . I will kill you`, {
            blockedWords,
            isNewMember: true,
          }),
        ).toBe('threat');
      },
    ),
    {seed: 1},
  );
});
