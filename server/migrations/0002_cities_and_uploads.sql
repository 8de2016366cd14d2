CREATE TABLE cities (
  id text PRIMARY KEY,
  name text NOT NULL,
  region text NOT NULL,
  country text NOT NULL,
  timezone text NOT NULL,
  population integer NOT NULL DEFAULT 0,
  -- Space-separated words for the region and country, which can follow the name in a search.
  area_words text NOT NULL DEFAULT ''
);

-- The normalized primary and alternate names. Cities are never deleted, so a foreign key would only slow the import.
CREATE TABLE city_names (
  -- In the C collation, a prefix is a contiguous index range.
  search_key text COLLATE "C" NOT NULL,
  city_id text NOT NULL,
  weight integer NOT NULL
);
CREATE INDEX city_names_by_key ON city_names (search_key) INCLUDE (city_id, weight);
CREATE INDEX city_names_prominent ON city_names (search_key) INCLUDE (city_id, weight) WHERE weight >= 50000;

CREATE TABLE uploads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('photo', 'video')),
  width integer NOT NULL,
  height integer NOT NULL,
  duration_seconds real,
  -- The number of profiles, events, tribes and messages that use the upload.
  attachment_count integer NOT NULL DEFAULT 0,
  -- The number of reports that keep the upload as evidence; attachment_count includes them.
  evidence_count integer NOT NULL DEFAULT 0,
  -- A restricted upload is served only through a review URL.
  is_restricted boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX uploads_by_owner ON uploads (owner_id);
CREATE INDEX uploads_unattached ON uploads (created_at) WHERE attachment_count = 0;
