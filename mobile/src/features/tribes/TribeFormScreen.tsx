import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useAppNavigation, type StackScreenProps} from '../../navigation/types';
import {QueryErrorState, useLastDefinedValue} from '../../queryViews';
import {CardSkeleton, FormScreen, NavigationBar} from '../../ui';
import {useEventQuery} from '../events/queries';
import {TribeForm} from './components/TribeForm';
import {useTribeQuery} from './queries';

interface FormLoaderProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'refetch'>;
  children(data: Data): ReactNode;
}

function FormLoader<Data>({
  query,
  children: renderForm,
}: FormLoaderProps<Data>) {
  const navigation = useAppNavigation();
  const initialData = useLastDefinedValue(query.data);
  return initialData === undefined ? (
    <FormScreen
      header={<NavigationBar backIcon="close" onBack={navigation.goBack} />}>
      {query.error ? (
        <QueryErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <CardSkeleton />
      )}
    </FormScreen>
  ) : (
    renderForm(initialData)
  );
}

function EditTribeForm({tribeId}: {tribeId: string}) {
  return (
    <FormLoader query={useTribeQuery(tribeId)}>
      {tribe => <TribeForm tribe={tribe} initialEvent={tribe.event} />}
    </FormLoader>
  );
}

function LinkedTribeForm({eventId}: {eventId: string}) {
  return (
    <FormLoader query={useEventQuery(eventId)}>
      {event => <TribeForm initialEvent={event} />}
    </FormLoader>
  );
}

export function TribeFormScreen({route}: StackScreenProps<'TribeForm'>) {
  const {tribeId, eventId} = route.params ?? {};
  if (tribeId) {
    return <EditTribeForm tribeId={tribeId} />;
  }
  return eventId ? (
    <LinkedTribeForm eventId={eventId} />
  ) : (
    <TribeForm initialEvent={null} />
  );
}
