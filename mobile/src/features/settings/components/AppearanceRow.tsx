import {useState} from 'react';
import {BottomSheet, Button, GroupedCard, ListRow, RadioRow} from '../../../ui';
import {APPEARANCES, useAppearance} from '../AppearanceProvider';

const OPTIONS = {
  system: {
    title: 'System',
    subtitle: "Follows your phone's setting",
    icon: 'cellphone',
  },
  light: {title: 'Light', icon: 'white-balance-sunny'},
  dark: {title: 'Dark', icon: 'weather-night'},
} as const;

export function AppearanceRow() {
  const {appearance, saveAppearance} = useAppearance();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title="Appearance"
        value={OPTIONS[appearance].title}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title="Appearance"
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}>
        <GroupedCard role="radiogroup" aria-label="Appearance">
          {APPEARANCES.map(option => (
            <RadioRow
              key={option}
              {...OPTIONS[option]}
              selected={option === appearance}
              onPress={() => saveAppearance(option)}
            />
          ))}
        </GroupedCard>
      </BottomSheet>
    </>
  );
}
