import type {MessageReference} from '@samewhere/contract';
import {useInfiniteQuery} from '@tanstack/react-query';
import {QueryView} from '../../../queryViews';
import {
  createPagedQueryOptions,
  useApiClient,
  usePageItems,
} from '../../../services';
import {
  BottomSheet,
  Button,
  GroupedCard,
  PersonRow,
  RowSkeleton,
  Text,
  type SheetProps,
} from '../../../ui';

const MAX_TRAILING_EMOJI_COUNT = 3;

function ReactorList(params: MessageReference) {
  const apiClient = useApiClient();
  const query = useInfiniteQuery({
    ...createPagedQueryOptions(
      ['chat', 'reactors', params.messageId],
      (cursor, options) =>
        apiClient.listMessageReactors({params, query: {cursor}}, options),
    ),
    gcTime: 0,
    staleTime: 0,
  });
  const reactors = usePageItems(query.data);
  return (
    <QueryView query={query} skeleton={<RowSkeleton count={3} />}>
      {() =>
        reactors.length === 0 ? (
          <Text color="textSecondary">No one to show here.</Text>
        ) : (
          <>
            <GroupedCard>
              {reactors.map(({emojis, ...user}) => (
                <PersonRow
                  key={user.userId}
                  compact
                  user={user}
                  {...(emojis.length > MAX_TRAILING_EMOJI_COUNT
                    ? {note: emojis.join(' ')}
                    : {
                        trailing: (
                          <Text variant="title2" weight="400">
                            {emojis.join(' ')}
                          </Text>
                        ),
                      })}
                />
              ))}
            </GroupedCard>
            {query.hasNextPage && (
              <Button
                small
                variant="secondary"
                label="Show more"
                busy={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </>
        )
      }
    </QueryView>
  );
}

export function ReactorsSheet({
  tribeId,
  messageId,
  ...sheetProps
}: SheetProps & MessageReference) {
  return (
    <BottomSheet {...sheetProps} title="Reactions">
      <ReactorList tribeId={tribeId} messageId={messageId} />
    </BottomSheet>
  );
}
