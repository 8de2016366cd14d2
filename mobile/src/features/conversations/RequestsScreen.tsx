import {StyleSheet, View} from 'react-native';
import {DoubleTapGuard} from '../../forms';
import type {StackScreenProps} from '../../navigation/types';
import {OfflineBanner, PagedList} from '../../queryViews';
import {usePageItems} from '../../services';
import {spacing} from '../../theme';
import {Banner, EmptyState, NavigationBar, Screen, Stack} from '../../ui';
import {useIncomingRequestsQuery} from '../connections/queries';
import {RequestCard} from './list/RequestCard';

export function RequestsScreen({navigation}: StackScreenProps<'Requests'>) {
  const query = useIncomingRequestsQuery();
  const requests = usePageItems(query.data);
  return (
    <Screen>
      <NavigationBar title="Requests" onBack={navigation.goBack} />
      <DoubleTapGuard
        contentKey={requests.map(request => request.id).join()}
        fillsParent>
        <PagedList
          query={query}
          rows={requests}
          keyExtractor={request => request.id}
          renderItem={({item}) => (
            <View style={styles.item}>
              <RequestCard request={item} />
            </View>
          )}
          ListHeaderComponent={
            <Stack gap={8}>
              <OfflineBanner query={query} />
              {requests.length > 0 && (
                <Banner
                  icon="eye-off-outline"
                  message="If you decline, they aren't told and their messages stop."
                />
              )}
            </Stack>
          }
          emptyState={
            <EmptyState
              icon="account-check-outline"
              title="No requests waiting"
              message="When someone from one of your events wants to connect, they show up here."
              action={{
                label: 'Back to Messages',
                onPress: () => navigation.popTo('Tabs', {screen: 'Messages'}),
              }}
            />
          }
        />
      </DoubleTapGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({item: {paddingTop: spacing.cardGap}});
