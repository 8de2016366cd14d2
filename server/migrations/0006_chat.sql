CREATE TABLE tribe_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tribe_id uuid NOT NULL REFERENCES tribes ON DELETE CASCADE,
  -- Null once the author's account is deleted.
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  client_message_id uuid NOT NULL,
  -- The tribe's revision when the message was published; defines the order.
  sequence bigint NOT NULL,
  -- The tribe's revision at the latest change; defines what a client must catch up on.
  revision bigint NOT NULL,
  text text NOT NULL CHECK (char_length(text) <= 2000),
  image_id uuid REFERENCES uploads ON DELETE SET NULL,
  reply_to_id uuid,
  status text NOT NULL CHECK (status IN ('visible', 'held', 'hidden', 'removed')),
  hold_reason text,
  is_auto_hide_exempt boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (sender_id, client_message_id)
);
CREATE UNIQUE INDEX tribe_messages_by_sequence ON tribe_messages (tribe_id, sequence) INCLUDE (sender_id, status);
CREATE INDEX tribe_messages_by_revision ON tribe_messages (tribe_id, revision);
CREATE INDEX tribe_messages_by_image ON tribe_messages (image_id) WHERE image_id IS NOT NULL;
CREATE INDEX tribe_messages_held ON tribe_messages (tribe_id, created_at) WHERE status = 'held';
