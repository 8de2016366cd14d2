import {GROUP_LIMITS} from '@samewhere/contract';

export interface WaitingUser {
  userId: string;
  /** Users with a block in either direction. */
  blockedUserIds: string[];
  formerTribeIds: string[];
}

export interface OpenGroup {
  tribeId: string;
  memberIds: string[];
}

export interface GroupPlan {
  /** Null for a group that must be created. */
  tribeId: string | null;
  memberIds: string[];
  addedUserIds: string[];
}

function canJoinGroup(user: WaitingUser, group: GroupPlan) {
  const userIds = [...group.memberIds, ...group.addedUserIds];
  return (
    userIds.length < GROUP_LIMITS.maxSize &&
    !user.formerTribeIds.some(tribeId => tribeId === group.tribeId) &&
    !userIds.some(userId => user.blockedUserIds.includes(userId))
  );
}

/** Returns the earliest `count` of `users` who have no block between any two of them. */
function findCompatibleUsers(
  users: WaitingUser[],
  count: number,
): WaitingUser[] | null {
  if (count === 0) {
    return [];
  }
  for (const [index, user] of users.entries()) {
    const laterUsers = users
      .slice(index + 1)
      .filter(({userId}) => !user.blockedUserIds.includes(userId));
    const otherUsers = findCompatibleUsers(laterUsers, count - 1);
    if (otherUsers) {
      return [user, ...otherUsers];
    }
  }
  return null;
}

/** Adds each user to the first group that they can join, and returns those who fit nowhere. */
function fillGroups(users: WaitingUser[], groups: GroupPlan[]) {
  const unplacedUsers: WaitingUser[] = [];
  for (const user of users) {
    const group = groups.find(candidate => canJoinGroup(user, candidate));
    if (group) {
      group.addedUserIds.push(user.userId);
    } else {
      unplacedUsers.push(user);
    }
  }
  return unplacedUsers;
}

/** Returns the groups that gain members. Both parameters are ordered oldest first. */
export function planPlacements(
  waitingUsers: WaitingUser[],
  openGroups: OpenGroup[],
) {
  const groups = openGroups.map((group): GroupPlan => ({
    ...group,
    addedUserIds: [],
  }));
  let unplacedUsers = fillGroups(waitingUsers, groups);
  for (;;) {
    const founders = findCompatibleUsers(unplacedUsers, GROUP_LIMITS.minSize);
    if (!founders) {
      return groups.filter(group => group.addedUserIds.length > 0);
    }
    groups.push({
      tribeId: null,
      memberIds: [],
      addedUserIds: founders.map(user => user.userId),
    });
    unplacedUsers = fillGroups(
      unplacedUsers.filter(user => !founders.includes(user)),
      groups,
    );
  }
}
