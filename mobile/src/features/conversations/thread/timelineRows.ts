import {millisecondsInMinute} from 'date-fns/constants';
import {isSameDay} from 'date-fns/isSameDay';
import {shallow} from 'zustand/shallow';
import {getProposalStatus} from '../engine/planState';
import {
  getDeliveryState,
  type HistoryEntry,
  type PeerRecord,
} from '../engine/records';

const MAX_GROUP_GAP_MS = 5 * millisecondsInMinute;

export type TimelineRow = ReturnType<typeof createRows>[number];

const rowsByEntry = new WeakMap<HistoryEntry, TimelineRow>();

function areGrouped(first?: HistoryEntry, second?: HistoryEntry) {
  return (
    first?.kind === 'message' &&
    second?.kind === 'message' &&
    first.isOwn === second.isOwn &&
    isSameDay(first.createdAt, second.createdAt) &&
    Math.abs(second.createdAt - first.createdAt) < MAX_GROUP_GAP_MS
  );
}

/** Adds what each entry needs from its neighbours and from the peer record. */
function createRows(
  entries: HistoryEntry[],
  record: Pick<PeerRecord, 'outbox' | 'plans'>,
) {
  return entries.map((entry, index) => {
    const previous = entries[index - 1];
    const next = entries[index + 1];
    const {status, failure} = getDeliveryState(record, entry);
    const sharesNextCaption =
      next &&
      areGrouped(entry, next) &&
      !failure &&
      getDeliveryState(record, next).status === status;
    return {
      entry,
      status,
      failure,
      proposalStatus:
        entry.kind === 'message'
          ? getProposalStatus(record.plans, entry.id)
          : 'closed',
      startsDay: !previous || !isSameDay(previous.createdAt, entry.createdAt),
      startsGroup: !areGrouped(previous, entry),
      hasCaption: !sharesNextCaption,
    } as const;
  });
}

/** An unchanged row is the same object as in the previous result, so the list skips it. */
export function buildTimelineRows(...args: Parameters<typeof createRows>) {
  return createRows(...args).map(row => {
    const previousRow = rowsByEntry.get(row.entry);
    if (previousRow && shallow(previousRow, row)) {
      return previousRow;
    }
    rowsByEntry.set(row.entry, row);
    return row;
  });
}
