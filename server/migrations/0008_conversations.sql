-- Metadata only: private messages are relayed and never stored.
CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  first_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  second_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  first_unread_count integer NOT NULL DEFAULT 0 CHECK (first_unread_count >= 0),
  second_unread_count integer NOT NULL DEFAULT 0 CHECK (second_unread_count >= 0),
  last_activity_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (first_user_id, second_user_id),
  CHECK (first_user_id < second_user_id)
);
CREATE INDEX conversations_by_second_user ON conversations (second_user_id);

-- Each conversation once per participant.
CREATE VIEW conversation_participants (conversation_id, user_id, peer_id, unread_count, last_activity_at) AS
  SELECT id, first_user_id, second_user_id, first_unread_count, last_activity_at FROM conversations
  UNION ALL
  SELECT id, second_user_id, first_user_id, second_unread_count, last_activity_at FROM conversations;
