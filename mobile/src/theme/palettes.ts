import type {CategoryId, Intent} from '@samewhere/contract';

export type ColorScheme = 'light' | 'dark';

export type ColorToken =
  | 'background'
  | 'backgroundElevated'
  | 'surface'
  | 'surfaceRaised'
  | 'surfacePressed'
  | 'textPrimary'
  | 'textSecondary'
  | 'textTertiary'
  | 'textOnFill'
  | 'border'
  | 'divider'
  | 'borderControl'
  | 'backdrop'
  | 'mediaOverlay'
  | 'accentFill'
  | 'accentText'
  | 'accentSubtle'
  | 'romanticFill'
  | 'romanticText'
  | 'romanticSubtle'
  | 'dangerFill'
  | 'dangerText'
  | 'dangerSubtle'
  | 'successText'
  | 'successSubtle'
  | 'warningText'
  | 'warningSubtle';

/** A foreground colour and the opaque tinted background that it is drawn on. */
export interface ToneColors {
  text: string;
  subtle: string;
  /** Replaces `text` in a solid shape, where a colour dark enough for text would lose its hue. */
  fill?: string;
}

interface Palette {
  colors: Record<ColorToken, string>;
  intents: Record<Intent, ToneColors>;
  categories: Record<CategoryId, ToneColors>;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  dark: {
    colors: {
      background: '#0B0E14',
      backgroundElevated: '#13161E',
      surface: '#1A1D23',
      surfaceRaised: '#21252E',
      surfacePressed: '#282D38',
      textPrimary: '#F0F2F5',
      textSecondary: '#B4BAC5',
      textTertiary: '#939BA9',
      textOnFill: '#FFFFFF',
      border: '#FFFFFF1F',
      divider: '#FFFFFF12',
      borderControl: '#6B7383',
      backdrop: '#000000A6',
      mediaOverlay: '#0B0E14B8',
      accentFill: '#3B6BDB',
      accentText: '#8AACF8',
      accentSubtle: '#1A2744',
      romanticFill: '#BA5132',
      romanticText: '#F5A083',
      romanticSubtle: '#38211D',
      dangerFill: '#CC3340',
      dangerText: '#FF8F96',
      dangerSubtle: '#3A1C22',
      successText: '#6FCF80',
      successSubtle: '#17301F',
      warningText: '#F2C261',
      warningSubtle: '#342A14',
    },
    intents: {
      friends: {text: '#F6C453', subtle: '#343129'},
      activity_partners: {text: '#52D6B0', subtle: '#213334'},
      group: {text: '#B7A0FF', subtle: '#2D2D3D'},
      explore: {text: '#F797CB', subtle: '#352C37'},
    },
    categories: {
      music: {text: '#8AACF8', subtle: '#272E3D'},
      fitness: {text: '#B5DB5C', subtle: '#2D342A'},
      food: {text: '#FFAD70', subtle: '#352E2C'},
      travel: {text: '#66CDF2', subtle: '#23323C'},
      workshops: {text: '#DDB892', subtle: '#313030'},
      networking: {text: '#62D5D0', subtle: '#233338'},
      outdoor: {text: '#7AD68C', subtle: '#263330'},
      art: {text: '#FA9BB4', subtle: '#352C34'},
      comedy: {text: '#F2D55C', subtle: '#34332A'},
      nightlife: {text: '#D19CFA', subtle: '#302C3D'},
      other: {text: '#B4BAC5', subtle: '#2C3036'},
    },
  },
  light: {
    colors: {
      background: '#EDEEF2',
      backgroundElevated: '#F8F9FB',
      surface: '#FFFFFF',
      surfaceRaised: '#F0F1F5',
      surfacePressed: '#E4E6EC',
      textPrimary: '#111827',
      textSecondary: '#454D5C',
      textTertiary: '#5B6372',
      textOnFill: '#FFFFFF',
      border: '#1118271F',
      divider: '#11182714',
      borderControl: '#7C8493',
      backdrop: '#11182780',
      mediaOverlay: '#0B0E14B8',
      accentFill: '#2F5FCC',
      accentText: '#2955B8',
      accentSubtle: '#E2EAFB',
      romanticFill: '#A84020',
      romanticText: '#A03C1E',
      romanticSubtle: '#FBE8E1',
      dangerFill: '#C22836',
      dangerText: '#B3212F',
      dangerSubtle: '#FCE6E8',
      successText: '#1B6B2E',
      successSubtle: '#E1F3E5',
      warningText: '#7A5200',
      warningSubtle: '#FBF0D5',
    },
    intents: {
      friends: {text: '#7D5400', subtle: '#FBF0D5', fill: '#D99000'},
      activity_partners: {text: '#0A6A53', subtle: '#DFF3ED', fill: '#12A37F'},
      group: {text: '#6238C8', subtle: '#ECE7F8', fill: '#8660F0'},
      explore: {text: '#A3246A', subtle: '#FAE6F0', fill: '#E0529A'},
    },
    categories: {
      music: {text: '#2955B8', subtle: '#E5EBF6'},
      fitness: {text: '#4A6508', subtle: '#E9EDE1'},
      food: {text: '#964307', subtle: '#F2E8E1'},
      travel: {text: '#09628A', subtle: '#E1ECF1'},
      workshops: {text: '#7A5128', subtle: '#EFEAE5'},
      networking: {text: '#0A6767', subtle: '#E2EDED'},
      outdoor: {text: '#1B6B2E', subtle: '#E4EDE6'},
      art: {text: '#A92450', subtle: '#F5E5EA'},
      comedy: {text: '#6F5A00', subtle: '#EEEBE0'},
      nightlife: {text: '#7B2FB8', subtle: '#EFE6F6'},
      other: {text: '#4F5868', subtle: '#EAEBED'},
    },
  },
};
