import {TRIBE_LIMITS} from '@samewhere/contract';
import type {ComponentProps, ReactNode} from 'react';
import {truncateText} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {OfflineBanner} from '../../../queryViews';
import {NavigationBar, Screen, SearchField} from '../../../ui';
import {listStyles} from './listStyles';

interface SearchScreenProps extends Pick<
  ComponentProps<typeof OfflineBanner>,
  'query'
> {
  title: string;
  subtitle?: string;
  searchLabel: string;
  search: string;
  onChangeSearch(search: string): void;
  children: ReactNode;
}

/** A pushed screen with a search field above its list. */
export function SearchScreen({
  title,
  subtitle,
  searchLabel,
  search,
  onChangeSearch,
  query,
  children,
}: SearchScreenProps) {
  const navigation = useAppNavigation();
  return (
    <Screen avoidsKeyboard>
      <NavigationBar
        title={title}
        subtitle={subtitle}
        onBack={navigation.goBack}
      />
      <SearchField
        label={searchLabel}
        value={search}
        onChangeText={text =>
          onChangeSearch(truncateText(text, TRIBE_LIMITS.maxSearchLength))
        }
        style={[listStyles.fixedHeader, listStyles.belowNavigationBar]}
      />
      <OfflineBanner query={query} style={listStyles.fixedHeader} />
      {children}
    </Screen>
  );
}
