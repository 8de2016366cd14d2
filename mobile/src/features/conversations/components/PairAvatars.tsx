import {useOwnProfile} from '../../../services';
import type {ColorToken} from '../../../theme';
import {AvatarStack, type AvatarUser} from '../../../ui';

interface PairAvatarsProps {
  person: AvatarUser;
  size: number;
  ringColor: ColorToken;
}

/** The viewer beside another person. */
export function PairAvatars({person, ...stackProps}: PairAvatarsProps) {
  const {displayName, photos} = useOwnProfile();
  return (
    <AvatarStack
      users={[{displayName, avatar: photos[0] ?? null}, person]}
      {...stackProps}
    />
  );
}
