import {compilePhrases, matchAny, matchUpTo} from './phrases';
import {INTENSIFIER} from './vocabulary';

/** Lets each letter of `pattern` repeat. A doubled letter stays required, which separates a slur from "Niger". */
const allowRepeats = (pattern: string) =>
  pattern.replace(/[a-z]/g, '(?:$&{1,20})');

/** Slurs with many spellings and compounds. */
const STRETCHED_SLURS = [
  `${allowRepeats('(?:sand)?nigger')}\\S{0,40}`,
  allowRepeats(matchAny('niggah?s?z?, fagg.ts?(?:ry)?, trany, tranies')),
  `(?<!\\b(?:of|some|my) )${allowRepeats('fags')}`,
  `(?!(?<=\\b(?:en|de|du|le) )retard\\b)${allowRepeats('retards?(?:ed)?')}`,
];

/** Also a name, a place or an everyday word (Kike, Van Dyke, Coon Rapids), so held only when applied to a person. */
const AMBIGUOUS_SLUR = `${matchAny(`
  fag, dyke, homo, kike, yid, paki, spic, chink, gook, jap, coon, negro, wog, wop, dago, gypo, pikey, muzzie, spastic,
  spaz, mong, cripple`)}(?:e?s)?`;

const SLUR_PHRASE = compilePhrases([
  ...STRETCHED_SLURS,
  matchAny(`
    niglets?, shemales?, mongoloids?, kikes, (?<!^|\\b(?:in|to|from|at|near) )pakis, spics, gooks, (?<!maine )coons, wetbacks?, beaners?, ragheads?,
    towelheads?, jigaboos?, darkies?`),
  `(?:you|you are|your an?|are you|hes|shes|(?:he|she) is|they are) ${matchUpTo(3, INTENSIFIER)}${AMBIGUOUS_SLUR}(?<!\\byou kike)`,
  `${matchAny('fucking, dirty, filthy, stupid, dumb, ugly, bloody, damn, hate, all these, all those')} ${AMBIGUOUS_SLUR}`,
  matchAny(
    'camel (?:jockey|fucker)s?, porch monkeys?, ching chong, white trash, heil hitler, sieg heil',
  ),
]);

export function containsSlur(words: string) {
  return SLUR_PHRASE.test(words);
}
