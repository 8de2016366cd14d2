import {radii} from '../../theme';
import {EventImage, type EventImageSource} from './EventImage';

/** An event's image as a rounded square. */
export function EventThumbnail({
  event,
  size = 72,
  style,
}: EventImageSource & {size?: number}) {
  return (
    <EventImage
      event={event}
      imageSize="thumbnail"
      iconSize={size / 2}
      style={[{width: size, height: size, borderRadius: radii.medium}, style]}
    />
  );
}
