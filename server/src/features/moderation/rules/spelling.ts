import {splitList} from './phrases';

/** Chat abbreviations and common misspellings, by the spelling that the rules use. */
const VARIANTS_BY_SPELLING = {
  you: 'u, ya, yu, yous, youu, yall',
  are: 'r',
  'you are': 'youre, ure',
  your: 'ur, yer',
  'i am': 'im',
  'i will': 'ill, imma, ima',
  'i would': 'id',
  'they are': 'theyre',
  'going to': 'gonna, gunna, finna',
  'want to': 'wanna',
  ass: 'arse, azz',
  asshole: 'arsehole, ahole, ashole',
  bitch: 'biatch, biotch, btch, bytch',
  fuck: 'fuk, fck, fuq, fuc, fvck, fcuk, fukc, fxck, phuck, fuuck, fuckk',
  fucking: 'fuckin, fukin, fuking, fcking, fckin, fkn, fking, effing',
  'fuck you': 'fuckyou, fucku',
  'fuck off': 'fuckoff',
  'kill yourself': 'kys',
  'shut the fuck up': 'stfu',
  yourself: 'urself, yoself, yourselves',
};

const SPELLING_BY_VARIANT = new Map(
  Object.entries(VARIANTS_BY_SPELLING).flatMap(([spelling, variants]) =>
    splitList(variants).map(variant => [variant, spelling] as const),
  ),
);

/** Words that people stretch ("fuuuck") or mask ("f*ck"). A mask resolves to the first match, so mild words lead. */
const DISGUISED_WORDS = splitList(`
  fuck, fucking, fucker, fucked, shit, shitty, crap, piss, ass, asshole, bitch, bitches, bastard, cunt, cock, dick,
  pussy, prick, twat, wanker, whore, slut, idiot, moron, loser, stupid, dumb, ugly, hate, kill, die, rape, suck, sex,
  horny, nudes, tits, boobs, you, off, nigger, niggers, nigga, faggot, faggots, fag, retard, retarded, tranny`);

const collapseRepeats = (word: string) => word.replace(/(.)\1+/g, '$1');

const WORD_BY_COLLAPSED_FORM = new Map(
  DISGUISED_WORDS.map(word => [collapseRepeats(word), word]),
);

/** Matches the start of each word of letters alone that `restoreSpelling` can change. */
export const RESTORABLE_WORD = `[a-z]*([a-z])\\1\\1|(?:${[...SPELLING_BY_VARIANT.keys()].join('|')})\\b`;

/** Returns the plain spelling of an abbreviated, stretched or masked word, or `word` itself. */
export function restoreSpelling(word: string) {
  if (word.includes('*')) {
    return (
      DISGUISED_WORDS.find(candidate => matchesMask(candidate, word)) ?? word
    );
  }
  if (/(.)\1\1/.test(word)) {
    return WORD_BY_COLLAPSED_FORM.get(collapseRepeats(word)) ?? word;
  }
  return SPELLING_BY_VARIANT.get(word) ?? word;
}

function matchesMask(word: string, mask: string) {
  return (
    word.length === mask.length &&
    [...mask].every(
      (character, index) => character === '*' || character === word[index],
    )
  );
}
