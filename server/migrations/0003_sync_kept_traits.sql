-- The rows that kept_traits must hold. The empty trait is ANY_TRAIT.
CREATE VIEW expected_kept_traits AS
SELECT owner_id, id AS gecko_id, trait, sex, status, has_verified_bloodline
FROM geckos, LATERAL (SELECT DISTINCT unnest(traits || ARRAY[morph, '']) AS trait) gecko_traits
WHERE owner_id IS NOT NULL AND deleted_at IS NULL AND NOT is_external
  AND visibility = 'public' AND NOT hidden AND status IN ('active', 'forBreeding');
--> statement-breakpoint

CREATE FUNCTION sync_kept_traits() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    DELETE FROM kept_traits WHERE owner_id = OLD.owner_id AND gecko_id = OLD.id;
  END IF;
  INSERT INTO kept_traits SELECT * FROM expected_kept_traits WHERE gecko_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER geckos_sync_kept_traits
AFTER INSERT OR DELETE OR UPDATE OF owner_id, morph, traits, sex, status, has_verified_bloodline,
  visibility, hidden, is_external, deleted_at ON geckos
FOR EACH ROW EXECUTE FUNCTION sync_kept_traits();
--> statement-breakpoint

INSERT INTO kept_traits SELECT * FROM expected_kept_traits;
