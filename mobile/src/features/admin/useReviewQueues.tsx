import type {AdminQueueCounts, Page} from '@samewhere/contract';
import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {usePageItems} from '../../services';
import {PendingEventCard} from '../events/components/PendingEventCard';
import {usePendingEventsQuery} from '../events/queries';
import {HeldMessageCard} from './components/HeldMessageCard';
import {ReportCard} from './components/ReportCard';
import {
  useAdminQueueCountsQuery,
  useEscalatedMessagesQuery,
  useReportsQuery,
} from './queries';
import {useHeldMessageActions} from './useHeldMessageActions';
import {useReportActions} from './useReportActions';

export type QueueName = keyof AdminQueueCounts;

export interface ReviewQueue {
  name: QueueName;
  title: string;
  emptyTitle: string;
  totalCount: number;
  query: UseInfiniteQueryResult<InfiniteData<Page<unknown>>>;
  rows: {id: string; card: ReactElement}[];
}

function useReviewQueue<Item extends {id: string}>(
  description: Pick<ReviewQueue, 'name' | 'title' | 'emptyTitle'>,
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>,
  renderCard: (item: Item) => ReactElement,
): ReviewQueue {
  const items = usePageItems(query.data);
  const {data: counts} = useAdminQueueCountsQuery();
  return {
    ...description,
    query,
    totalCount: counts?.[description.name] ?? items.length,
    rows: items.map(item => ({id: item.id, card: renderCard(item)})),
  };
}

/** The three admin queues with their cards, and the sheets that the cards' buttons open. */
export function useReviewQueues() {
  const reportActions = useReportActions();
  const heldMessageActions = useHeldMessageActions();
  const queues: Record<QueueName, ReviewQueue> = {
    events: useReviewQueue(
      {
        name: 'events',
        title: 'Events queue',
        emptyTitle: 'No events to review',
      },
      usePendingEventsQuery(),
      event => <PendingEventCard event={event} />,
    ),
    reports: useReviewQueue(
      {name: 'reports', title: 'Reports queue', emptyTitle: 'No open reports'},
      useReportsQuery(),
      report => (
        <ReportCard
          report={report}
          actions={reportActions.listActions(report)}
        />
      ),
    ),
    heldMessages: useReviewQueue(
      {
        name: 'heldMessages',
        title: 'Held messages',
        emptyTitle: 'No held messages',
      },
      useEscalatedMessagesQuery(),
      message => (
        <HeldMessageCard
          message={message}
          actions={heldMessageActions.listActions(message)}
        />
      ),
    ),
  };
  const sheets = (
    <>
      {reportActions.sheets}
      {heldMessageActions.sheets}
    </>
  );
  return {queues, sheets};
}
