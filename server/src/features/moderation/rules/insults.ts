import {
  CLAUSE_END,
  CLAUSE_START,
  compilePhrases,
  matchAny,
  matchUpTo,
} from './phrases';
import {
  DETERMINER,
  IDENTITY_GROUP,
  INTENSIFIER,
  NOT_NEGATED,
} from './vocabulary';

/** Nouns that insult even when they stand alone as a form of address. */
const EPITHET = `${matchAny(`
  idiot, moron, imbecile, cretin, loser, asshole, asshat, dumbass, jackass, bastard, bitch, cunt, twat, prick, wanker,
  tosser, bellend, dickhead, shithead, dipshit, douche, douchebag, scumbag, fucker, mother ?fucker, cocksucker, fuckwit,
  fuckface, whore, slut, skank, pieces? of (?:shit|crap|trash|garbage), sons? of a bitch, waste of (?:space|oxygen|air)`)}(?:e?s)?`;

/** Nouns that insult only when said of a person. */
const DEMEANING_NOUN = `${matchAny(`
  pig, rat, ape, cow, cockroach, parasite, leech, vermin, scum, filth, trash, garbage, plague, virus, disease, subhuman,
  savages, degenerate, disgrace, failure, freak, creep, jerk, (?<!you |are )dick, ass, pussy, hoe`)}(?:e?s)?`;

const DEMEANING_ADJECTIVE = matchAny(`
  stupid(?:est)?(?! good| fast| early| late), dumb(?:est)?, idiotic, brainless, ignorant, ugly, hideous, fat, pathetic, worthless, useless,
  disgusting, repulsive, repugnant, revolting, despicable, vile, filthy, inferior, uncivili[sz]ed, shitty, full of shit,
  (?<!the )shit(?! hot), fucked in the head`);

const MODIFIERS = matchUpTo(4, `(?:${INTENSIFIER}|${DEMEANING_ADJECTIVE})`);
const PREDICATE = `${matchUpTo(4, INTENSIFIER)}(?:${EPITHET}|${DEMEANING_NOUN}|${DEMEANING_ADJECTIVE})`;
const NOUN_PHRASE_START = matchAny(
  'an?, the, some, this, that, these, those, any, no, my, of, to, like, lucky, poor, love, miss, i, we',
);
const RELATIVE = matchAny(
  'mom, mum, mother, mama, momma, sister, wife, family',
);

const PERSONAL_INSULT = compilePhrases([
  `(?<!\\b(?:if|when|unless|like|mean|saying) )(?:you (?:guys |all |people )?(?:are|look|sound)|are you|your ${RELATIVE} is) (?:like )?${PREDICATE}`,
  // "your" is also a spelling of "you're".
  `your (?=an? |so |such )${PREDICATE}`,
  `${CLAUSE_START}your ${MODIFIERS}${DEMEANING_ADJECTIVE}${CLAUSE_END}`,
  `(?<!\\b(?:love|miss|see) )you ${MODIFIERS}${EPITHET}(?! about)`,
  `${CLAUSE_START}you ${MODIFIERS}${DEMEANING_NOUN}${CLAUSE_END}`,
  // An epithet that ends a clause without an article is a form of address. Morón and Mörön are cities.
  `(?!moron\\b|bitches|son of)(?=${EPITHET}${CLAUSE_END})(?<!\\b${NOUN_PHRASE_START} ${matchUpTo(2)})\\w+`,
  `${DEMEANING_ADJECTIVE} (?:ass |fucking |little )?(?:bitch|hoe)(?:e?s)?`,
  `${matchAny('hes, shes, he is, she is')} ${MODIFIERS}${EPITHET}`,
  matchAny('cunts?, whores?, sluts?, skanks, cock ?suckers?'),
  `you (?:are ${matchUpTo(3, INTENSIFIER)}${matchAny('annoying, boring, lame, lousy, crap, rubbish, thick, fool, liar, joke')}|stink)${CLAUSE_END}`,
  `^${matchAny('shut up, get lost, bite me, up yours, kiss my ass')}(?: \\.)?$`,
  '(?<!\\b(?:the|as|holy|oh) )(?:fuck|screw) (?:you(?! (?:up|over|are)\\b)|yourself|themselves)',
  `(?:fuck|fucked|fucking|screwed) your ${RELATIVE}`,
  `(?<!\\b(?:to|the|a|big) )${matchAny('fuck off, piss off, go to hell, eat shit, get fucked(?! up)')}`,
  `you (?:fucking |really |all )?suck${CLAUSE_END}`,
  matchAny(
    '(?<!\\b(?:to|never|not|wont) )shut the fuck up, shut your (?:fucking )?(?:mouth|face), i (?:fucking |really )?hate you, (?:nobody|no one) (?:likes|loves) you',
  ),
]);

const HOSTILITY = matchAny(`
  hate, detest, despise, loathe, cant stand, fuck, screw, deport, disgusted by, sick of,
  i (?:have|feel) (?:so much|nothing but|only) (?:hate|hatred|contempt|disdain) for`);

const GROUP_INSULT = compilePhrases([
  `${NOT_NEGATED}${HOSTILITY} ${matchUpTo(3, DETERMINER)}${IDENTITY_GROUP}(?! (?:being|getting|having)\\b)`,
  `${matchAny('filthy, dirty, stupid, disgusting, worthless, you fucking, these fucking, those fucking')} ${IDENTITY_GROUP}`,
  `(?<!(?:never|not|dont) (?:said|saying|think) (?:that )?)${IDENTITY_GROUP} (?:like you )?(?:${[
    `are ${PREDICATE}`,
    'are (?:an? |just |all )?(?:cancer|animals|lesser beings|not human|not people)',
    '(?:scum|vermin|filth|trash)',
    '(?:disgust me|make me (?:sick|puke|vomit))',
    'belong in (?:a zoo|a cage|cages|the kitchen|camps)',
    '(?:have no right|(?:do not|dont) deserve) to (?:live|exist|be alive)',
    'lives (?:(?:do not|dont) matter|are worthless|(?:are not|arent) worth (?:shit|anything))',
    '(?:should|can|need to) (?:all )?(?:go back to (?:their|where)|get (?:the fuck )?out of (?:our|my|this) country|be deported)',
  ].join('|')})`,
  'go back to your (?:own )?country',
]);

/** Detects abuse aimed at a person or an identity group. Swearing about things and situations passes. */
export function isInsult(words: string) {
  return PERSONAL_INSULT.test(words) || GROUP_INSULT.test(words);
}
