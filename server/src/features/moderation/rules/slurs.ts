import {
  collapseDuplicatesTransformer,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';
import {compilePhrases, matchAny, matchUpTo, splitList} from './phrases';
import {INTENSIFIER} from './vocabulary';

// Slurs with many spellings and compounds. In obscenity's syntax "|" is a word boundary and "[x]" is optional.
// Repeated letters are collapsed before matching, except for "gg", which separates a slur from "Niger".
const SLUR_PATTERNS = splitList(`
  |[sand]nigger, |nigga[h][s][z]|, |fagg?t[s][ry]|, |fags|, |trany|, |tranies|, |retard[s][ed]|`);

const slurMatcher = new RegExpMatcher({
  blacklistedTerms: SLUR_PATTERNS.map((source, id) => ({
    id,
    pattern: parseRawPattern(source),
  })),
  whitelistedTerms: splitList(
    'en retard, de retard, du retard, le retard, of fags, some fags, my fags',
  ),
  blacklistMatcherTransformers: [
    collapseDuplicatesTransformer({
      defaultThreshold: 1,
      customThresholds: new Map([['g', 2]]),
    }),
  ],
});

/** Also a name, a place or an everyday word (Kike, Van Dyke, Coon Rapids), so held only when applied to a person. */
const AMBIGUOUS_SLUR = `${matchAny(`
  fag, dyke, homo, kike, yid, paki, spic, chink, gook, jap, coon, negro, wog, wop, dago, gypo, pikey, muzzie, spastic,
  spaz, mong, cripple`)}(?:e?s)?`;

const SLUR_PHRASE = compilePhrases([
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
  return slurMatcher.hasMatch(words) || SLUR_PHRASE.test(words);
}
