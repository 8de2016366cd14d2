import type {
  AttendanceInput,
  EventDetails,
  NewEventInput,
  PendingEvent,
  Resource,
} from '@samewhere/contract';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useApiClient} from '../../services';
import {getEventDetailKey} from './queries';

const ATTENDANCE_RESOURCES: Resource[] = [
  'events',
  'explore',
  'groups',
  'profiles',
  'tribes',
];

/** A mutation that returns the changed event, which is shown before the refetch completes. */
function useEventMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<EventDetails>,
  invalidatedResources: Resource[],
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: event =>
      queryClient.setQueryData(getEventDetailKey(event.id), event),
    meta: {invalidatedResources},
  });
}

export function useJoinEventMutation(eventId: string) {
  const apiClient = useApiClient();
  return useEventMutation(
    (body: AttendanceInput) => apiClient.joinEvent({params: {eventId}, body}),
    ATTENDANCE_RESOURCES,
  );
}

export function useLeaveEventMutation(eventId: string) {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: () => apiClient.leaveEvent({params: {eventId}}),
    meta: {invalidatedResources: ATTENDANCE_RESOURCES},
  });
}

/** Edits the event with `eventId`, or creates one. */
export function useSaveEventMutation(eventId: string | undefined) {
  const apiClient = useApiClient();
  return useEventMutation(
    (body: NewEventInput) =>
      eventId
        ? apiClient.updateEvent({params: {eventId}, body})
        : apiClient.createEvent({body}),
    ['events'],
  );
}

export function useCancelEventMutation() {
  const apiClient = useApiClient();
  return useEventMutation(
    (eventId: string) => apiClient.cancelEvent({params: {eventId}}),
    ATTENDANCE_RESOURCES,
  );
}

/** Rejects when given a `reason`, otherwise approves. */
export function useReviewEventMutation({id: eventId, revision}: PendingEvent) {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: ({reason}: {reason?: string}) =>
      reason
        ? apiClient.rejectEvent({params: {eventId}, body: {revision, reason}})
        : apiClient.approveEvent({params: {eventId}, body: {revision}}),
    meta: {invalidatedResources: ['admin', 'events']},
  });
}
