import {matchAny} from './phrases';

const IDENTITY_ADJECTIVE = matchAny(`
  black, white, brown, asian, african, arab, indian, chinese, mexican, latino, hispanic, roma, indigenous, jewish,
  muslim, christian, hindu, sikh, gay, lesbian, bi, bisexual, queer, lgbtq?, trans, transgender, non ?binary, disabled,
  autistic, deaf, blind, foreign`);

const IDENTITY_NOUN = matchAny(`
  wom[ae]n, females, blacks, whites, asians, africans, arabs, indians, mexicans, latinos, hispanics, gypsies, jews?,
  muslims?, christians, catholics, hindus, sikhs, gays, lesbians?, homosexuals?, bisexuals?, queers, transgenders,
  immigrants?, migrants?, refugees?, foreigners?`);

/** People named by a protected characteristic. A mention alone is never held. */
export const IDENTITY_GROUP = `(?:${IDENTITY_ADJECTIVE} (?:people|persons?|folks?|m[ae]n|wom[ae]n|guys?|girls?|kids?)|${IDENTITY_NOUN})`;

export const DETERMINER = matchAny(
  'an?, the, all, any, every, these, those, that, this, of, you, other, some, single, fucking, damn, bloody',
);

/** Words that can stand between a verb and its complement without negating it. */
export const INTENSIFIER = matchAny(`
  an?, the, such, so, very, really, just, all, still, too, pretty, truly, simply, seriously, honestly, always, most,
  absolute(?:ly)?, complete(?:ly)?, total(?:ly)?, utter(?:ly)?, nothing but, being, bunch of, one, real, big, biggest,
  massive, little, common, human, fucking, motherfucking, damn, goddamn, bloody, freaking`);

/** Lookbehind that rejects a phrase directly after a negation, as in "I don't hate you". */
export const NOT_NEGATED =
  '(?<!\\b(?:not|never|dont|doesnt|didnt|wont|wouldnt|cant|nobody|no one) )';
