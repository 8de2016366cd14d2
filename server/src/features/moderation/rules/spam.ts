import {matchAny} from './phrases';

// These patterns read the output of `foldText`, because they depend on digits and punctuation.

const compileAny = (patterns: string[], flags = '') =>
  new RegExp(patterns.join('|'), flags);

// Without a scheme or a path, only suffixes that are not words count: "see you there.it was fun" is no link.
const DOMAIN_SUFFIX = matchAny(`
  com, net, org, info, biz, io, co, app, dev, xyz, ly, gg, tv, cc, ws, tk, ml, ru, cn, uk, de, fr, nl, pt, br, eu, ca, au,
  ch, pl, ai, site, online, shop, store, click, link, vip, icu`);

const LINK = compileAny([
  String.raw`\b(?:h[tx]{2}ps?|ftp):/`,
  String.raw`\bwww ?\. ?\w`,
  String.raw`[^\s.]\.${DOMAIN_SUFFIX}(?![\w'’\u00c0-\u024f-])`,
  String.raw`[a-z\d]\.[a-z]{2,12}(?<!\d\.[ap]m)/[\w@+#]`,
  String.raw`\w(?: dot | ?[[(](?:\.|dot)[\])] ?| \. ?)(?:com|net|org|io|xyz|ly|gg)\b`,
  String.raw`\b\d{1,3}(?:\.\d{1,3}){3}[:/]\w`,
]);

const AMOUNT = String.raw`(?:[$€£] ?\d{1,6}|\d{1,6} ?(?:[$€£]|(?:usd|eur|gbp|dollars?|euros?|pounds?|bucks|quid)\b))`;

const PAYMENT_REQUEST = compileAny([
  String.raw`\b${matchAny(`
    venmo, cash ?app, zelle, pay ?pal, revolut, western union, moneygram, mb ?way, bizum, iban, (?:bank|wire) transfer,
    (?:bank|card) (?:details|number), (?:account|routing) number, sort code, wallet address, usdt`)}\b`,
  String.raw`\b(?:send|wire|transfer|lend|loan|pay(?= me| us)) (?:me |us )?(?:the |some |an? )?(?:${AMOUNT}|(?:money|cash|funds|deposit|payment|bitcoin|btc|eth|crypto|gift ?cards?)\b)`,
  String.raw`\bpay(?:ment)? (?:me |us )?(?:up ?front|(?<=me |us )(?:first|now|via)|(?:in|with|by|via) (?:bitcoin|btc|crypto|gift ?cards?))\b`,
  String.raw`\b(?:claim (?:your|ur|yr) (?:prize|reward|cash)|double your (?:money|bitcoin|crypto)|guaranteed (?:returns?|profits?))\b`,
  // Premium-rate subscriptions, as in "150p/msg" and "reply STOP".
  String.raw`(?:\dp|[$€£]\d[\d.]{0,4}) ?(?:/|per) ?(?:msg|message|sms|text|txt|min)\b`,
  String.raw`\b(?:(?:reply|text|txt|send) stop|(?:to|2) (?:opt[ -]?out|unsub(?:scribe)?)[ ,]{1,2}(?:reply|text|txt|send|call)|free ?msg|will be charged)\b`,
  // Prize bait, which leads to a fee.
  String.raw`\b(?:you|u)(?: have|['’]ve| are| r) (?:been )?(?:won|awarded|selected to receive)\b.{0,30}(?:[$€£]|prize|award|free)`,
  // A Cash App tag, an IBAN, and Ethereum and Bitcoin addresses.
  String.raw`(?:^|\s)\$(?!hit)[a-z][a-z\d]{3,19}\b`,
  String.raw`\b[a-z]{2}\d{2} ?[a-z\d]{4}(?: ?\d{4}){2}`,
  String.raw`\b(?:0x[a-f\d]{40}|bc1[a-z\d]{25,60})\b`,
]);

const DIGIT_WORD = matchAny(
  'zero, oh, one, two, three, four, five, six, seven, eight, nine',
);

const PHONE_NUMBER = compileAny([
  String.raw`\d(?:[ .()\-–]{0,3}\d){8}`,
  String.raw`\+\d(?:[ .()-]{0,2}\d){7}`,
  String.raw`\b(?:call|text|txt|ring|phone|tel|whatsapp|my number)\b[a-z :]{0,12}\d(?:[ .-]?\d){6}`,
  // A premium short code, as in "text WIN to 87121".
  String.raw`\b(?:text|txt|sms|send|reply)(?:ing)?\b.{0,60}\b(?:to|2|on|no)[ :]{0,3}\d{5,6}\b`,
  String.raw`\b(?!one.{1,2}two.{1,2}three)(?<!(?:one|two|three)[ ,-]{1,2})${DIGIT_WORD}(?:[ ,-]{1,2}${DIGIT_WORD}){8}`,
]);

/** Numbers that could add up to a phone number's length: dates, times, prices, coordinates, years and short lists. */
const ORDINARY_NUMBER = new RegExp(
  String.raw`(?<![\d+]|\d\.)(?:${[
    String.raw`20\d\d-[01]\d-[0-3]\d`,
    String.raw`[0-3]?\d[./-][0-3]?\d[./-]20\d\d`,
    String.raw`[0-3]?\d\.[01]?\d\.\d\d`,
    String.raw`\d{1,3}[:.]\d\d`,
    String.raw`\d{1,3}\.\d{4,8}(?=, ?-?\d| -?\d{1,3}\.)`,
    String.raw`\d{1,3}(?:[ .]000){1,3}`,
    String.raw`20[1-3]\d(?:[ -]{1,3}20[1-3]\d){1,9}`,
    String.raw`\d{2,4}00 ?[-–] ?\d{2,4}00`,
    String.raw`\d?(\d)\1{7,40}`,
    '1 2 3 4 5 6 7 8|9 8 7 6 5 4 3 2',
  ].join('|')})(?!\.?\d)`,
  'g',
);

export function containsLink(foldedText: string) {
  return LINK.test(foldedText);
}

export function isPaymentRequest(foldedText: string) {
  return PAYMENT_REQUEST.test(foldedText);
}

export function containsPhoneNumber(foldedText: string) {
  return PHONE_NUMBER.test(foldedText.replace(ORDINARY_NUMBER, '#'));
}
