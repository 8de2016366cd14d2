import {Appearance} from 'react-native';
import type {Platform} from '../types';

export const applyAppearance: Platform['applyAppearance'] = appearance =>
  Appearance.setColorScheme(
    appearance === 'system' ? 'unspecified' : appearance,
  );
