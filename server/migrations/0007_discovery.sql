CREATE TABLE connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  mode discovery_mode NOT NULL,
  status text NOT NULL CHECK (status IN ('requested', 'accepted', 'declined', 'ended')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (requester_id <> recipient_id)
);
CREATE UNIQUE INDEX connections_one_per_pair
  ON connections (least(requester_id, recipient_id), greatest(requester_id, recipient_id), mode);
CREATE INDEX connections_by_requester ON connections (requester_id, mode);
CREATE INDEX connections_by_recipient ON connections (recipient_id, mode);
