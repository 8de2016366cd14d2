import type {StackScreenProps} from '../../navigation/types';
import {useSystemActions} from '../../platform';
import {
  AppMark,
  FormScreen,
  GroupedCard,
  NavigationBar,
  Stack,
  TitleBlock,
} from '../../ui';
import {ExternalLinkRow} from './components/HelpRows';

const CREDITS = [
  {
    icon: 'earth',
    tone: 'travel',
    title: 'GeoNames',
    subtitle: 'Cities and time zones, adapted · CC BY 4.0',
    url: 'https://www.geonames.org/about.html',
  },
  {
    icon: 'draw',
    tone: 'art',
    title: 'Open Peeps',
    subtitle: 'Figures by Pablo Stanley · CC0 1.0',
    url: 'https://www.openpeeps.com',
  },
  {
    icon: 'dice-5-outline',
    tone: 'comedy',
    title: 'DiceBear',
    subtitle: 'Portrait composition · MIT',
    url: 'https://www.dicebear.com',
  },
  {
    icon: 'shape-outline',
    tone: 'networking',
    title: 'Material Design Icons',
    subtitle: 'Icons by Pictogrammers · Apache 2.0',
    url: 'https://pictogrammers.com/library/mdi/',
  },
  {
    icon: 'lock-outline',
    tone: 'success',
    title: 'libsodium',
    subtitle: 'Encryption of private messages · ISC',
    url: 'https://doc.libsodium.org',
  },
] as const;

export function CreditsScreen({navigation}: StackScreenProps<'Credits'>) {
  const {openUrl} = useSystemActions();
  return (
    <FormScreen
      header={<NavigationBar title="Credits" onBack={navigation.goBack} />}>
      <Stack align="center" gap={12}>
        <AppMark size={72} />
        <TitleBlock
          variant="title2"
          align="center"
          title="Made with open work"
          subtitle="Thank you to the people who share it."
        />
      </Stack>
      <GroupedCard>
        {CREDITS.map(({url, ...credit}) => (
          <ExternalLinkRow key={url} {...credit} onPress={() => openUrl(url)} />
        ))}
      </GroupedCard>
    </FormScreen>
  );
}
