import type {Tribe} from '@samewhere/contract';
import type {ComponentProps, ReactNode} from 'react';
import {useAppNavigation} from '../../../navigation/types';
import {getDisplayableData, OfflineBanner} from '../../../queryViews';
import {NavigationBar, Screen} from '../../../ui';
import {listStyles} from '../../tribes/components/listStyles';

interface HostToolScreenProps extends Pick<
  ComponentProps<typeof OfflineBanner>,
  'query'
> {
  title: string;
  tribe: Tribe | undefined;
  trailing?: ReactNode;
  children: ReactNode;
}

export function HostToolScreen({
  title,
  tribe,
  trailing,
  query,
  children,
}: HostToolScreenProps) {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <NavigationBar
        title={title}
        subtitle={tribe?.name}
        trailing={trailing}
        onBack={navigation.goBack}
      />
      {getDisplayableData(query) !== undefined && (
        <OfflineBanner query={query} style={listStyles.fixedHeader} />
      )}
      {children}
    </Screen>
  );
}
