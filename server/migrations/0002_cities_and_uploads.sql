CREATE TABLE cities (
  id text PRIMARY KEY,
  name text NOT NULL,
  region text NOT NULL,
  country text NOT NULL,
  timezone text NOT NULL,
  population integer NOT NULL DEFAULT 0
);

CREATE TABLE uploads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('photo', 'video')),
  width integer NOT NULL,
  height integer NOT NULL,
  duration_seconds real,
  is_attached boolean NOT NULL DEFAULT false,
  -- A restricted upload is served only through a review URL.
  is_restricted boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX uploads_by_owner ON uploads (owner_id);
