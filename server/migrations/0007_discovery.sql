CREATE TYPE gender AS ENUM ('woman', 'man', 'nonbinary');

CREATE TABLE skips (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  mode discovery_mode NOT NULL,
  skipped_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (user_id, mode, skipped_id)
);
CREATE INDEX skips_by_skipped ON skips (skipped_id);

-- No row, an empty list or a null bound means "everyone".
CREATE TABLE romantic_preferences (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  gender gender,
  gender_changed_at timestamptz(3),
  shown_genders gender[] NOT NULL,
  min_age integer,
  max_age integer,
  CHECK (min_age <= max_age)
);

-- One-sided Romantic Connects. They have their own table so that no query on connections can reveal one.
CREATE TABLE romantic_interests (
  -- Becomes the connection's id when the interest is returned.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (user_id, target_id),
  CHECK (user_id <> target_id)
);
CREATE INDEX romantic_interests_by_target ON romantic_interests (target_id);

-- Ending a connection deletes its row.
CREATE TABLE connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  mode discovery_mode NOT NULL,
  status text NOT NULL CHECK (status IN ('requested', 'accepted', 'declined')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (requester_id <> recipient_id),
  CHECK (mode = 'social' OR status = 'accepted')
);
CREATE UNIQUE INDEX connections_one_per_pair
  ON connections (least(requester_id, recipient_id), greatest(requester_id, recipient_id), mode);
CREATE INDEX connections_by_requester ON connections (requester_id, recipient_id);
CREATE INDEX connections_by_recipient ON connections (recipient_id, requester_id);

-- Each connection as user_id may know it: a declined request is still 'requested' for its sender,
-- and a one-sided Romantic Connect exists only for its sender.
CREATE VIEW disclosed_connections (id, user_id, other_user_id, mode, status, is_incoming_request, created_at) AS
  SELECT id, requester_id, recipient_id, mode, CASE status WHEN 'declined' THEN 'requested' ELSE status END, false, created_at
    FROM connections
  UNION ALL
  SELECT id, recipient_id, requester_id, mode, status, status = 'requested', created_at FROM connections
  UNION ALL
  SELECT id, user_id, target_id, 'romantic'::discovery_mode, 'requested'::text, false, created_at FROM romantic_interests;

-- Outlives the connection, so that withdrawing, blocking and unblocking cannot undo another person's refusal.
CREATE TABLE connection_refusals (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refused_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('decline', 'unmatch')),
  PRIMARY KEY (user_id, refused_id)
);
CREATE INDEX connection_refusals_by_refused ON connection_refusals (refused_id);

-- Counts towards the daily limit even after the request is withdrawn.
CREATE TABLE social_request_log (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX social_request_log_by_user ON social_request_log (user_id, created_at);

-- The waiting list for small groups.
CREATE TABLE group_requests (
  event_id uuid NOT NULL,
  user_id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (event_id, user_id),
  FOREIGN KEY (event_id, user_id) REFERENCES attendances ON DELETE CASCADE
);

-- Every placement, kept after the member leaves so that nobody is returned to the same group.
CREATE TABLE group_placements (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  tribe_id uuid NOT NULL REFERENCES tribes ON DELETE CASCADE,
  PRIMARY KEY (user_id, tribe_id)
);
CREATE INDEX group_placements_by_tribe ON group_placements (tribe_id);
