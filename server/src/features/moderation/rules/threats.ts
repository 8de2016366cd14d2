import {
  CLAUSE_END,
  CLAUSE_START,
  compilePhrases,
  matchAny,
  matchUpTo,
} from './phrases';
import {DETERMINER, IDENTITY_GROUP, NOT_NEGATED} from './vocabulary';

const ADVERBS = matchUpTo(
  2,
  matchAny(
    'just, really, simply, all, fucking, literally, actually, personally, come and',
  ),
);

const INTENT = `${matchAny('i, we, someone, somebody')} (?:am |are )?${ADVERBS}${matchAny(
  'will, going to, want to, would like to, would love to, should, need to, needs to, have to, will have to',
)}`;

const LETHAL_VERB = matchAny(`
  kill, murder, stab, strangle, rape, lynch, behead, torture, slaughter, exterminate, eradicate, execute, gas`);

const VIOLENT_VERB = matchAny(
  'shoot, hurt, punch, choke, burn, hang, drown, bury',
);

/** Continuations that make a violent verb an idiom, as in "shoot you a text". */
const IDIOM_TAIL = matchAny(
  'an?, the, my, some, guys an?, all an?, over, with kindness, at',
);

const VIOLENT_FATE = matchAny(`
  die, suffer, burn, hang, rot,
  (?:be|get) (?:dead|killed|murdered|shot|stabbed|raped|hanged|hung|lynched|gassed|burned|tortured|executed|exterminated|wiped out)`);

const THREAT = compilePhrases([
  `${INTENT} ${ADVERBS}(?:${[
    `(?:find you and )?${LETHAL_VERB} (?:you(?! with kindness)|your (?:family|kids|mom|mum|mother|wife))`,
    `${VIOLENT_VERB} you(?! ${IDIOM_TAIL}\\b)`,
    '(?:beat|fuck|cut|chop) you up',
    '(?:beat|kick) the (?:shit|crap|hell|fuck) out of you',
    '(?:break|smash|bash|punch) your (?:fucking )?(?:face|neck|legs?|jaw|skull|head|teeth)',
    'hunt you down',
    'make (?:you|them) (?:suffer|bleed)',
  ].join('|')})`,
  `(?:cut|slit|slash) (?:your|their|his|her) ${matchUpTo(2)}throats?`,
  `(?:${CLAUSE_START}|(?:go|just|please|should|and) )(?:kill|hang|neck) yourself`,
  `(?:hope|wish) you ${ADVERBS}(?:die|get (?:raped|cancer|killed|shot|stabbed)|were dead)`,
  `(?<!\\bno )(?:you|${IDENTITY_GROUP}) (?:like you )?${ADVERBS}(?:should|deserves? to|needs? to|ought to) ${ADVERBS}${VIOLENT_FATE}(?! (?:out|with|around|on|in there|an?|some|off)\\b)`,
  `${NOT_NEGATED}(?:${LETHAL_VERB}|get rid of|wipe out|death to) (?!of )${matchUpTo(3, DETERMINER)}${IDENTITY_GROUP}`,
  `${NOT_NEGATED}${VIOLENT_VERB} (?:all|every|those) ${matchUpTo(2, DETERMINER)}${IDENTITY_GROUP}`,
  `better off without ${matchUpTo(2, DETERMINER)}${IDENTITY_GROUP}`,
  `${CLAUSE_START}(?:go die|just die|drop dead)${CLAUSE_END}`,
  matchAny(
    'die in a fire, you are dead meat, you are a dead man, i know where you live',
  ),
  `${INTENT} ${ADVERBS}(?:bomb|shoot up|blow up|burn down) (?:the|this|that|your) ${matchAny('venue, club, bar, festival, event, place, house, school')}`,
]);

export function isThreat(words: string) {
  return THREAT.test(words);
}
