import {
  splitMentions,
  type Mention,
  type MentionSegment,
} from '@samewhere/contract';
import {find as findLinks} from 'linkifyjs';

export interface TextSegment extends MentionSegment {
  url?: string;
}

/** Every address has a dot or a colon inside a word. The link parser is slow to initialize, so other text skips it. */
const POSSIBLE_ADDRESS_PATTERN = /\S[.:]\S/;

function splitLinks(text: string) {
  const links = POSSIBLE_ADDRESS_PATTERN.test(text)
    ? findLinks(text, 'url', {defaultProtocol: 'https'})
    : [];
  const segments: TextSegment[] = [];
  let segmentStart = 0;
  for (const {href, value, start, end} of links) {
    // Another scheme could open a local file or act inside an app.
    if (/^https?:\/\//i.test(href)) {
      segments.push(
        {text: text.slice(segmentStart, start)},
        {text: value, url: href},
      );
      segmentStart = end;
    }
  }
  segments.push({text: text.slice(segmentStart)});
  return segments.filter(segment => segment.text);
}

/** Splits a message's text into plain text, mentions and http(s) links. */
export function splitTextSegments(
  text: string,
  mentions: readonly Mention[] = [],
) {
  return splitMentions(text, mentions).flatMap((segment): TextSegment[] =>
    segment.mention ? [segment] : splitLinks(segment.text),
  );
}
