CREATE TABLE categories (
  id text PRIMARY KEY,
  name text NOT NULL,
  sort_order integer NOT NULL UNIQUE
);
INSERT INTO categories (id, name, sort_order) VALUES
  ('music', 'Music', 1),
  ('fitness', 'Fitness', 2),
  ('food', 'Food & Cafes', 3),
  ('travel', 'Travel', 4),
  ('workshops', 'Workshops', 5),
  ('networking', 'Networking', 6),
  ('outdoor', 'Outdoor', 7),
  ('art', 'Art', 8),
  ('comedy', 'Comedy', 9),
  ('nightlife', 'Nightlife', 10),
  ('other', 'Other', 11);

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid REFERENCES users ON DELETE SET NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  category_id text NOT NULL REFERENCES categories,
  city_id text NOT NULL REFERENCES cities,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL,
  venue text NOT NULL,
  description text NOT NULL CHECK (char_length(description) <= 2000),
  capacity integer CHECK (capacity BETWEEN 2 AND 5000),
  cover_id uuid REFERENCES uploads ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
  reject_reason text,
  attendee_count integer NOT NULL DEFAULT 0 CHECK (attendee_count >= 0),
  -- Advanced by every change that the host makes, so that a review can name the version it saw.
  revision integer NOT NULL DEFAULT 1,
  -- Set while the event or its edit waits for review.
  review_requested_at timestamptz(3),
  client_event_id uuid,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (end_at > start_at),
  CHECK (attendee_count <= capacity)
);
CREATE INDEX events_upcoming_by_city ON events (city_id, end_at) WHERE status = 'approved';
CREATE INDEX events_by_city_and_start ON events (city_id, start_at, id, end_at) WHERE status = 'approved';
CREATE INDEX events_review_queue ON events (review_requested_at, id) WHERE review_requested_at IS NOT NULL;
CREATE INDEX events_by_host ON events (host_id);
CREATE INDEX events_by_cover ON events (cover_id) WHERE cover_id IS NOT NULL;

-- The reviewed fields of an approved event, as its host wants them. The approved version stays in events.
CREATE TABLE event_edits (
  event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  title text NOT NULL,
  category_id text NOT NULL REFERENCES categories,
  description text NOT NULL,
  cover_id uuid REFERENCES uploads ON DELETE SET NULL,
  -- Null while the edit waits for review.
  reject_reason text
);
CREATE INDEX event_edits_by_cover ON event_edits (cover_id) WHERE cover_id IS NOT NULL;

CREATE TABLE attendances (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  -- No cascade: deleting an attendance must also correct events.attendee_count.
  user_id uuid NOT NULL REFERENCES users,
  intent intent NOT NULL,
  note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 140),
  joined_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (event_id, user_id) INCLUDE (intent)
);
CREATE INDEX attendances_by_user ON attendances (user_id, event_id) INCLUDE (intent);
CREATE INDEX attendances_by_join_time ON attendances (event_id, joined_at, user_id) INCLUDE (intent);
