CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('email', 'apple')),
  -- The normalized e-mail address, or Apple's `sub` claim.
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Apple's refresh token, kept only to revoke it when the account is deleted.
  encrypted_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_by_user ON identities (user_id);

-- Keyed hashes of a deleted account's identities. The user is a placeholder that holds its sanctions.
CREATE TABLE retained_identities (
  identity_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX retained_identities_by_user ON retained_identities (user_id);

-- One row per code. An address's newest sent code is the live one; older rows count towards its limits.
CREATE TABLE sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email_hash text NOT NULL,
  ip_address_hash text NOT NULL,
  code_hash text NOT NULL,
  status text NOT NULL DEFAULT 'sending' CHECK (status IN ('sending', 'sent', 'consumed')),
  failure_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email_hash, created_at);
CREATE INDEX sign_in_codes_by_ip_address ON sign_in_codes (ip_address_hash, created_at);

-- Nonces of accepted Apple identity tokens, so that none is accepted twice.
CREATE TABLE apple_nonces (
  nonce_hash text PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash text NOT NULL,
  rotated_at timestamptz(3) NOT NULL,
  revocation_reason text CHECK (revocation_reason IN ('signed_out', 'token_reused', 'signed_in_elsewhere'))
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE EXTENSION IF NOT EXISTS unaccent;
-- Removes case and accents for searching. The dictionary is bound at creation, so the result does not depend on search_path.
CREATE FUNCTION fold_name(name text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(unaccent('unaccent', normalize(name, NFKC)));

CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 40),
  search_name text NOT NULL GENERATED ALWAYS AS (fold_name(display_name)) STORED,
  birth_date date NOT NULL,
  city_id text NOT NULL REFERENCES cities,
  bio text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 500),
  -- Upload ids in display order; the first is the avatar.
  photo_ids uuid[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_ids) <= 6),
  video_id uuid REFERENCES uploads ON DELETE SET NULL,
  social_enabled boolean NOT NULL,
  romantic_enabled boolean NOT NULL,
  active_mode discovery_mode NOT NULL,
  last_active_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Earlier values of last_active_at, newest first, so that every page of Explore can rank by the same instant.
  earlier_active_times timestamptz(3)[] NOT NULL DEFAULT '{}',
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX profiles_by_video ON profiles (video_id) WHERE video_id IS NOT NULL;
