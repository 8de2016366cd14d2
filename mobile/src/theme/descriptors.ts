import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {
  CATEGORY_IDS,
  type CategoryId,
  type Intent,
  type Mode,
} from '@samewhere/contract';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** How an enum value is presented. Its colours are `theme.tones[value]`. */
interface Descriptor {
  label: string;
  icon: IconName;
}

interface IntentDescriptor extends Descriptor {
  /** Title of the option in the intent sheet. */
  optionLabel: string;
  /** Sentence shown when two people have this intent. */
  sharedLabel: string;
}

export const INTENT_DESCRIPTORS: Record<Intent, IntentDescriptor> = {
  friends: {
    label: 'Make friends',
    optionLabel: 'Make friends',
    sharedLabel: 'You both want to make friends',
    icon: 'hand-wave',
  },
  activity_partners: {
    label: 'Activity partners',
    optionLabel: 'Find activity partners',
    sharedLabel: 'You both want an activity partner',
    icon: 'lightning-bolt',
  },
  group: {
    label: 'Join a group',
    optionLabel: 'Join a group',
    sharedLabel: 'You both want to join a group',
    icon: 'account-multiple-plus',
  },
  explore: {
    label: 'Something new',
    optionLabel: 'Explore something new',
    sharedLabel: 'You both want to try something new',
    icon: 'telescope',
  },
};

export const MODE_DESCRIPTORS: Record<Mode, Descriptor> = {
  social: {label: 'Social', icon: 'account-multiple'},
  romantic: {label: 'Romantic', icon: 'heart'},
};

export const CATEGORY_DESCRIPTORS: Record<CategoryId, Descriptor> = {
  music: {label: 'Music', icon: 'music'},
  fitness: {label: 'Fitness', icon: 'dumbbell'},
  food: {label: 'Food & Cafes', icon: 'silverware-fork-knife'},
  travel: {label: 'Travel', icon: 'airplane'},
  workshops: {label: 'Workshops', icon: 'hammer-wrench'},
  networking: {label: 'Networking', icon: 'handshake'},
  outdoor: {label: 'Outdoor', icon: 'pine-tree'},
  art: {label: 'Art', icon: 'palette'},
  comedy: {label: 'Comedy', icon: 'drama-masks'},
  nightlife: {label: 'Nightlife', icon: 'glass-cocktail'},
  other: {label: 'Other', icon: 'shape'},
};

const ID_TONES = CATEGORY_IDS.filter(categoryId => categoryId !== 'other');

/** Returns the same tone for a UUID every time, to tell authors and tribes apart. */
export function getStableTone(id: string | null): CategoryId | 'neutral' {
  const hash = parseInt(id?.slice(0, 6) ?? '', 16);
  return ID_TONES[hash % ID_TONES.length] ?? 'neutral';
}
