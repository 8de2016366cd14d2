import {CLAUSE_END, compilePhrases, matchAny, matchUpTo} from './phrases';

const BODY_PART = matchAny(
  'dick, cock, penis, pussy, vagina, clit, tits, titties, boobs, nipples',
);
const SIZE_ADJECTIVES = matchUpTo(
  2,
  matchAny('big, huge, hard, wet, tight, little, fat, fucking'),
);
const PROPOSAL = matchAny(`
  want to, like to, love to, lets, let me, can i, can we, shall we, will you, would you, can you, want you to, need to`);

const SEXUAL_CONTENT = compilePhrases([
  `${PROPOSAL} (?:${[
    '(?:make love|sext)',
    `(?:fuck|shag)(?: (?:tonight|later|now)|${CLAUSE_END})`,
    '(?:fuck|shag|bang|finger|lick|spank) (?:you|me|her|him)(?! (?:up|over|off)\\b)',
    'see you naked',
    'sleep with (?:me|you)',
  ].join('|')})`,
  `${matchAny('sucks?, sucking, licks?, licking, rub, touch, ride, eat, grab, stroke, see, show me, want')} (?:on )?(?:my|your|her|his) ${SIZE_ADJECTIVES}${BODY_PART}`,
  `${matchAny('sucks?, sucking, eat')} (?:an? |some )?(?:dick|cock|pussy)s?`,
  `(?:your|nice) ${SIZE_ADJECTIVES}(?:pussy|cock|tits|titties|boobs)(?! off| cat)`,
  `my ${SIZE_ADJECTIVES}(?:dick|cock|pussy)(?! cat)`,
  `${matchAny('send, show, trade, swap, share, got, want, selling')} ${matchUpTo(3, matchAny('me, us, an?, some, any, my, your'))}(?:nudes?|(?:naked|sexy|dirty|topless|dick) (?:pic|photo|picture|selfie|video)s?)(?! (?:heels|shoes|tights|lipstick|beach))`,
  `${matchAny('i am, are you, you, me, feeling')} ${matchUpTo(2, matchAny('so, really, very, fucking'))}horny`,
  matchAny(`
    penis, vagina, pussy(?! riot| cat| willow), dildos?, orgasms?, masturbat(?:e|es|ing), jizz, (?:anal|oral|phone|cyber) ?sex,
    (?<!food )porno?, hav(?:e|ing) sex, (?:suck|lick|blow|wank) me(?! away| in| up| an?\\b), (?:in|up) your ass,
    sex with (?:me|you), (?:want|need|looking for|up for|down for) (?:some |casual )?sex(?! (?:and the|on the|pistols|ed)),
    blow ?jobs?, handjobs?, rimjobs?, gangbang, deepthroat, cumshots?, cum (?:on|in|inside) (?:you|your|my|me),
    sit on my face, jerk me off, talk dirty to me, are you naked, get naked for me, take off your (?:clothes|bra|panties),
    (?:you|anyone|whos) dtf, down to fuck, fuck ?budd(?:y|ies), my onlyfans`),
]);

/** Detects sexual solicitation and explicit sexual remarks. Talk about sexuality as a topic passes. */
export function isSexual(words: string) {
  return SEXUAL_CONTENT.test(words);
}
