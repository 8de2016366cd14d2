CREATE TYPE intent AS ENUM ('friends', 'activity_partners', 'group', 'explore');
CREATE TYPE discovery_mode AS ENUM ('social', 'romantic');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'admin')),
  public_key text,
  suspended_at timestamptz(3),
  suspension_reason text,
  terms_version text,
  terms_accepted_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX users_suspended ON users (id) WHERE suspended_at IS NOT NULL;
CREATE INDEX users_by_suspension_time ON users (suspended_at, id) WHERE suspended_at IS NOT NULL;
CREATE INDEX users_admins ON users (id) WHERE role = 'admin';

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Whether the block deleted a connection or conversation. The blocked user may then still report the blocker.
  has_ended_contact boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);

-- Each block once per direction.
CREATE VIEW block_pairs (user_id, other_user_id) AS
  SELECT blocker_id, blocked_id FROM blocks
  UNION ALL
  SELECT blocked_id, blocker_id FROM blocks;

-- Work that must follow a commit and is retried until it succeeds.
CREATE TABLE jobs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  payload jsonb NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  run_at timestamptz(3) NOT NULL DEFAULT 'epoch'
);
CREATE INDEX jobs_by_run_at ON jobs (run_at);

-- The instance that advances next_run_at runs the task.
CREATE TABLE scheduled_tasks (
  name text PRIMARY KEY,
  next_run_at timestamptz(3) NOT NULL
);
