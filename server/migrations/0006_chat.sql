CREATE TABLE tribe_messages (
  -- Derived from the tribe, the sender and clientMessageId, so a retry conflicts with its first attempt.
  id uuid PRIMARY KEY,
  tribe_id uuid NOT NULL REFERENCES tribes ON DELETE CASCADE,
  -- Null once the author's account is deleted.
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  -- The tribe's revision when the message was published; defines the order.
  sequence bigint NOT NULL,
  -- The tribe's revision at the latest change; defines what a client must catch up on.
  revision bigint NOT NULL,
  text text NOT NULL CHECK (char_length(text) <= 2000),
  image_id uuid REFERENCES uploads ON DELETE SET NULL,
  reply_to_id uuid,
  -- [{userId, name}]
  mentions jsonb,
  -- [{text, voteCount}] and [{emoji, count}]. The counts summarize tribe_message_responses.
  poll_options jsonb,
  reactions jsonb,
  status text NOT NULL CHECK (status IN ('visible', 'held', 'hidden', 'removed')),
  -- Cleared by approval. While it is set, the message has never been published and exists only for its author.
  hold_reason text,
  removed_by text CHECK (removed_by IN ('author', 'moderator')),
  is_auto_hide_exempt boolean NOT NULL DEFAULT false,
  -- Approving a held message moves created_at; slow mode counts from sent_at.
  sent_at timestamptz(3) NOT NULL DEFAULT now(),
  created_at timestamptz(3) NOT NULL,
  CHECK (status <> 'held' OR hold_reason IS NOT NULL)
);
CREATE UNIQUE INDEX tribe_messages_by_sequence ON tribe_messages (tribe_id, sequence) INCLUDE (sender_id, status);
CREATE INDEX tribe_messages_by_revision ON tribe_messages (tribe_id, revision);
CREATE INDEX tribe_messages_by_sender ON tribe_messages (sender_id, tribe_id, sent_at);
CREATE INDEX tribe_messages_by_image ON tribe_messages (image_id) WHERE image_id IS NOT NULL;
CREATE INDEX tribe_messages_held ON tribe_messages (tribe_id, created_at) WHERE status = 'held';
CREATE INDEX tribe_messages_held_by_time ON tribe_messages (created_at, id) WHERE status = 'held';

-- One member's reactions to a message and vote in its poll.
CREATE TABLE tribe_message_responses (
  message_id uuid NOT NULL REFERENCES tribe_messages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  emojis text[] NOT NULL,
  option_index integer,
  PRIMARY KEY (message_id, user_id)
);
CREATE INDEX tribe_message_responses_by_user ON tribe_message_responses (user_id);
