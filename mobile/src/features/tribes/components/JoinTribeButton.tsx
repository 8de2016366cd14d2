import type {TribePreview} from '@samewhere/contract';
import {Button, type ButtonProps} from '../../../ui';
import {useJoinTribe} from '../useJoinTribe';

export function JoinTribeButton({
  tribe,
  style,
}: {tribe: TribePreview} & Pick<ButtonProps, 'style'>) {
  const {joinTribe, isJoining} = useJoinTribe(tribe.id);
  return (
    <Button
      small
      variant="tonal"
      label="Join"
      aria-label={`Join ${tribe.name}`}
      busy={isJoining}
      onPress={joinTribe}
      style={style}
    />
  );
}
