CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_type text NOT NULL CHECK (target_type IN ('user', 'tribe_message', 'event', 'tribe')),
  target_id uuid NOT NULL,
  -- The reported user, the message's author, the event's host or the tribe's owner.
  target_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The tribe of a reported message.
  tribe_id uuid REFERENCES tribes ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('spam', 'harassment', 'inappropriate', 'fake', 'other')),
  -- The reporter's description. Repeating an open report appends to it.
  text text NOT NULL DEFAULT '',
  -- A copy of the reported content, so that deleting the original leaves evidence.
  content_title text NOT NULL DEFAULT '',
  content_text text NOT NULL DEFAULT '',
  content_image_ids uuid[] NOT NULL DEFAULT '{}',
  content_video_id uuid,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
  -- Set by the retention task once the report is decided; 'infinity' after the evidence is erased.
  evidence_expires_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX reports_one_open_per_reporter ON reports (target_id, target_type, reporter_id) WHERE status = 'open';
CREATE INDEX reports_open_by_time ON reports (created_at, id) WHERE status = 'open';
CREATE INDEX reports_by_evidence_expiry ON reports (evidence_expires_at) WHERE status <> 'open';
CREATE INDEX reports_open_by_target ON reports (target_id, created_at, id) WHERE status = 'open';
CREATE INDEX reports_open_by_tribe ON reports (tribe_id) WHERE status = 'open';
CREATE INDEX reports_by_target_user ON reports (target_user_id);
CREATE INDEX reports_by_reporter ON reports (reporter_id, created_at);

CREATE TABLE moderation_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for an action outside any tribe.
  tribe_id uuid REFERENCES tribes ON DELETE CASCADE,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  target_user_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL,
  detail text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX moderation_actions_by_tribe ON moderation_actions (tribe_id, created_at, id);
CREATE INDEX moderation_actions_by_time ON moderation_actions (created_at, id);
CREATE INDEX moderation_actions_by_actor ON moderation_actions (actor_id);
CREATE INDEX moderation_actions_by_target_user ON moderation_actions (target_user_id);

CREATE TABLE notifications (
  -- Shared by all recipients, so that one broadcast reaches them.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  variant text,
  ref_id uuid NOT NULL,
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  subject_title text,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, id)
);
CREATE INDEX notifications_by_user ON notifications (user_id, created_at, id);
CREATE INDEX notifications_by_actor ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE UNIQUE INDEX notifications_one_unread_per_subject ON notifications (user_id, type, ref_id) WHERE NOT read;
