import {View, type ViewProps} from 'react-native';
import {createStyleHook} from '../../theme';

/** A horizontal hairline. */
export function Divider({style}: Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

const useStyles = createStyleHook(({colors}) => ({
  divider: {height: 1, backgroundColor: colors.divider},
}));
