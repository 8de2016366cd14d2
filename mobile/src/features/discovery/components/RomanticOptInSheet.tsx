import {ModeAccent} from '../../../theme';
import {ConfirmSheet, GroupedCard, ListRow, type SheetProps} from '../../../ui';

interface RomanticOptInSheetProps extends SheetProps {
  /** The caller turns the mode on and closes the sheet. */
  onConfirm(): void;
  busy?: boolean;
  error?: string | null;
}

export function RomanticOptInSheet(props: RomanticOptInSheetProps) {
  return (
    <ModeAccent mode="romantic">
      <ConfirmSheet
        {...props}
        title="Turn on Romantic mode?"
        message="Meet people at your events who are open to dating."
        confirmLabel="Turn on Romantic"
        cancelLabel="Not now">
        <GroupedCard>
          <ListRow
            icon="eye-outline"
            tone="romantic"
            title="Seen only by others who opt in"
            subtitle="Your profile never says that Romantic is on."
          />
          <ListRow
            icon="heart"
            tone="romantic"
            title="Private until it's mutual"
            subtitle="They only hear of your Connect if they connect too."
          />
          <ListRow
            icon="tune-variant"
            tone="romantic"
            title="You stay in control"
            subtitle="Choose who you see, or turn it off, under You."
          />
        </GroupedCard>
      </ConfirmSheet>
    </ModeAccent>
  );
}
