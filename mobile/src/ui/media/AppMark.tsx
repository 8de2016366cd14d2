import {Image} from 'expo-image';
import appMarkSource from '../../assets/appMark.png';

/** The app icon with rounded corners; decorative. */
export function AppMark({size = 32}: {size?: number}) {
  return (
    <Image
      source={appMarkSource}
      accessibilityLabel=""
      draggable={false}
      style={{width: size, height: size, borderRadius: size / 4}}
    />
  );
}
