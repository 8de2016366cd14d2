import {EventImage, type EventImageSource} from './EventImage';

/** The full-width image at the top of an event. */
export function EventCover({
  event,
  height = 276,
  style,
}: EventImageSource & {height?: number}) {
  return (
    <EventImage
      event={event}
      imageSize="full"
      iconSize={height / 3}
      style={[{height}, style]}
    />
  );
}
