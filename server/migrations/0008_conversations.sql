-- Metadata only: private messages are relayed and never stored.
CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  first_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  second_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  UNIQUE (first_user_id, second_user_id),
  CHECK (first_user_id < second_user_id)
);
CREATE INDEX conversations_by_second_user ON conversations (second_user_id);

-- Two rows for each conversation.
CREATE TABLE conversation_participants (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL,
  peer_id uuid NOT NULL,
  -- As reported by the phone of user_id.
  unread_count integer NOT NULL DEFAULT 0 CHECK (unread_count >= 0),
  has_received_message boolean NOT NULL DEFAULT false,
  -- The first failed delivery to user_id since the last successful one.
  pending_since timestamptz(3),
  last_activity_at timestamptz(3) NOT NULL,
  PRIMARY KEY (conversation_id, user_id),
  UNIQUE (peer_id, user_id)
);
CREATE INDEX conversation_participants_by_activity
  ON conversation_participants (user_id, last_activity_at, conversation_id);
