import {
  hasVisibleCharacter,
  type Mode,
  type SharedEvent,
} from '@samewhere/contract';
import {
  getEventPhase,
  hasRightToLeftText,
  isolateBidi,
  LEFT_TO_RIGHT_MARK,
  stripBidiControls,
} from '../../../formatting';
import {
  CATEGORY_OPENERS,
  ENDED_EVENT_OPENERS,
  NO_EVENT_OPENERS,
  NOTE_OPENERS,
  ROMANTIC_NOTE_OPENER,
  ROMANTIC_OPENERS,
} from './contextOpeners';
import {PAIR_OPENERS} from './pairOpeners';

// The leading sentences up to the first that ends after 20 characters, so that "Hi!" alone is never the quote.
const LEADING_SENTENCES = /^.{20,}?(?:[.!?](?= )|[。！？])/u;

function normalizeLine(text: string) {
  return stripBidiControls(text).replace(/\s+/g, ' ').trim();
}

/** Openers are editable, so they get invisible characters only where the direction would otherwise change. */
function embedUserText(text: string) {
  return hasRightToLeftText(text)
    ? LEFT_TO_RIGHT_MARK + isolateBidi(text)
    : text;
}

function getNoteExcerpt(note: string) {
  const line = normalizeLine(note);
  return LEADING_SENTENCES.exec(line)?.[0] ?? line;
}

function listTemplates(mode: Mode, event: SharedEvent, now: number) {
  if (getEventPhase(event, now) === 'ended') {
    return ENDED_EVENT_OPENERS;
  }
  const {viewerIntent, intent, note, categoryId} = event;
  const [openers, noteOpener] =
    mode === 'romantic'
      ? [ROMANTIC_OPENERS, ROMANTIC_NOTE_OPENER]
      : [PAIR_OPENERS[viewerIntent][intent], NOTE_OPENERS[viewerIntent]];
  return [
    ...openers.slice(0, 1),
    ...(hasVisibleCharacter(note) ? [noteOpener] : []),
    ...openers.slice(1),
    ...CATEGORY_OPENERS[categoryId],
  ];
}

/** Returns first messages for the other person at `event`, the most specific first. */
export function listOpeners(
  mode: Mode,
  event: SharedEvent | null,
  now = Date.now(),
) {
  if (!event) {
    return NO_EVENT_OPENERS;
  }
  // One pass with a function, so that `$&` or `{note}` inside a title stays text.
  return listTemplates(mode, event, now).map(template =>
    template.replace(/\{event\}|\{note\}/g, placeholder =>
      embedUserText(
        placeholder === '{event}'
          ? normalizeLine(event.title)
          : getNoteExcerpt(event.note),
      ),
    ),
  );
}
