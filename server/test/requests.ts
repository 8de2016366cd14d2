import type {ApiError, Page} from '@samewhere/contract';

/** The `params` of a request about `event`. */
export const buildEventRequest = (event: {id: string}) => ({
  params: {eventId: event.id},
});

/** The `params` of a request about `user`. */
export const buildUserRequest = ({userId}: {userId: string}) => ({
  params: {userId},
});

/** Resolves to `ok` or the error code. */
export function getOutcome(request: Promise<unknown>) {
  return request.then(
    () => 'ok',
    (error: ApiError) => error.code,
  );
}

/** Resolves to the outcome of each request, sorted. */
export async function listOutcomes(requests: Promise<unknown>[]) {
  return (await Promise.all(requests.map(getOutcome))).sort();
}

export async function fetchStatusCode(url: string) {
  return (await fetch(url, {method: 'HEAD'})).status;
}

/** Follows `nextCursor` to the last page. */
export async function listAllItems<Item>(
  readPage: (cursor?: string) => Promise<Page<Item>>,
) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
