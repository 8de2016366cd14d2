CREATE TABLE tribes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('event', 'group', 'custom')),
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  search_text text GENERATED ALWAYS AS (CASE kind WHEN 'custom' THEN fold_name(name || ' ' || description) END) STORED,
  event_id uuid REFERENCES events,
  city_id text NOT NULL REFERENCES cities,
  cover_id uuid REFERENCES uploads ON DELETE SET NULL,
  visibility text NOT NULL CHECK (visibility IN ('open', 'invite')),
  invite_code text UNIQUE,
  -- Made by the creator's phone; identifies a retry of the request.
  client_tribe_id uuid,
  member_count integer NOT NULL DEFAULT 0 CHECK (member_count >= 0),
  -- Advanced under the row lock by every change to a message.
  revision bigint NOT NULL DEFAULT 0,
  -- Advanced when an author is suspended or reinstated, which changes what members may see without changing a message.
  visibility_version integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3),
  pinned_message_id uuid,
  slow_mode_seconds integer NOT NULL DEFAULT 0,
  is_moderators_only boolean NOT NULL DEFAULT false,
  blocked_words text[] NOT NULL DEFAULT '{}',
  closed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (kind = 'custom' OR event_id IS NOT NULL)
);
CREATE UNIQUE INDEX tribes_one_per_event ON tribes (event_id) WHERE kind = 'event';
CREATE INDEX tribes_by_event ON tribes (event_id, kind);
CREATE INDEX tribes_discoverable ON tribes (city_id, member_count, id)
  WHERE kind = 'custom' AND visibility = 'open' AND closed_at IS NULL;
CREATE INDEX tribes_by_cover ON tribes (cover_id) WHERE cover_id IS NOT NULL;

CREATE TABLE tribe_members (
  tribe_id uuid NOT NULL REFERENCES tribes ON DELETE CASCADE,
  -- No cascade: deleting a member must also correct tribes.member_count and the owner.
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('owner', 'moderator', 'member')),
  role_order smallint NOT NULL GENERATED ALWAYS AS (CASE role WHEN 'owner' THEN 0 WHEN 'moderator' THEN 1 ELSE 2 END) STORED,
  -- Messages with a higher sequence are unread. Starts at the tribe's revision on joining.
  last_read_sequence bigint NOT NULL,
  -- The tribe's entry in Notifications counts as read up to this sequence, while its messages stay unread.
  notification_read_sequence bigint NOT NULL DEFAULT 0,
  muted boolean NOT NULL DEFAULT false,
  has_approved_message boolean NOT NULL DEFAULT false,
  joined_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (tribe_id, user_id)
);
CREATE INDEX tribe_members_by_user ON tribe_members (user_id);
-- The order of the member list and of ownership succession.
CREATE INDEX tribe_members_by_seniority ON tribe_members (tribe_id, role_order, joined_at, user_id);
CREATE INDEX tribe_members_moderators ON tribe_members (tribe_id, user_id) WHERE role <> 'member';
CREATE UNIQUE INDEX tribe_members_one_owner ON tribe_members (tribe_id) WHERE role = 'owner';

-- Separate from membership, so that leaving and joining again lifts nothing.
CREATE TABLE tribe_restrictions (
  -- Lets a moderator lift a restriction without learning the id of a user hidden by a block.
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  tribe_id uuid NOT NULL REFERENCES tribes ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('ban', 'timeout')),
  reason text NOT NULL DEFAULT '',
  expires_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (tribe_id, user_id),
  CHECK ((kind = 'timeout') = (expires_at IS NOT NULL))
);
CREATE INDEX tribe_restrictions_by_user ON tribe_restrictions (user_id);
