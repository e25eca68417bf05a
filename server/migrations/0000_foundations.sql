CREATE EXTENSION IF NOT EXISTS cube;
--> statement-breakpoint

-- Every two-character substring. A GIN index on it serves searches in any script.
-- PL/pgSQL is compiled once a connection; an SQL body would be planned again for each statement.
-- The high cost makes the planner try cheaper conditions first.
CREATE FUNCTION text_bigrams(search_text text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 10000 AS $$
DECLARE
  characters text[] := string_to_array(search_text, NULL);
  bigrams text[] := '{}';
BEGIN
  FOR start_index IN 1..cardinality(characters) - 1 LOOP
    bigrams[start_index] := characters[start_index] || characters[start_index + 1];
  END LOOP;
  RETURN bigrams;
END $$;
--> statement-breakpoint

CREATE FUNCTION geo_cell_latitude(geo_cell text) RETURNS float8
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (split_part(geo_cell, ':', 1)::float8 + 0.5) / 10 - 90;
--> statement-breakpoint

CREATE FUNCTION geo_cell_longitude(geo_cell text) RETURNS float8
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (split_part(geo_cell, ':', 2)::float8 + 0.5) / 10 - 180;
--> statement-breakpoint

-- The cell's centre as a 3D point, in km. A RETURN body binds its names at creation, so the
-- function also works under the empty search_path of a restore.
CREATE FUNCTION geo_cell_point(geo_cell text) RETURNS cube
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN cube(ARRAY[
  6371 * cosd(geo_cell_latitude(geo_cell)) * cosd(geo_cell_longitude(geo_cell)),
  6371 * cosd(geo_cell_latitude(geo_cell)) * sind(geo_cell_longitude(geo_cell)),
  6371 * sind(geo_cell_latitude(geo_cell))
]);
--> statement-breakpoint

-- The layout that rate-limiter-flexible expects. Unlogged: a crash may reset the counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
--> statement-breakpoint

-- The layout that @socket.io/postgres-adapter expects, for events too large for NOTIFY.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
