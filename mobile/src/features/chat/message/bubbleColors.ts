import type {Theme} from '../../../theme';

/** The fill of another member's bubble. */
export const getBubbleFill = ({scheme, colors}: Theme) =>
  scheme === 'dark' ? colors.surfaceRaised : colors.surface;

/** The fill of a quote or a poll option inside a bubble. */
export const getInsetFill = ({scheme, colors}: Theme) =>
  scheme === 'dark' ? colors.surface : colors.background;
