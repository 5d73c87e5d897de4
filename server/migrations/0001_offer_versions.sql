-- A buyer accepts the stone as they saw it described, so a new description is a new version of the offer.
CREATE FUNCTION revise_offers_of_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE responses SET version = version + 1, updated_at = NEW.updated_at
  WHERE listing_id = NEW.id AND status = 'sent';
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER listings_revise_offers AFTER UPDATE ON listings FOR EACH ROW
WHEN (
  (OLD.species, OLD.variety, OLD.shape, OLD.carat, OLD.pieces, OLD.length_mm, OLD.width_mm,
   OLD.depth_mm, OLD.colour, OLD.clarity, OLD.treatment, OLD.treatment_note, OLD.origin,
   OLD.locality, OLD.lab_grown, OLD.cert_lab, OLD.cert_number)
  IS DISTINCT FROM
  (NEW.species, NEW.variety, NEW.shape, NEW.carat, NEW.pieces, NEW.length_mm, NEW.width_mm,
   NEW.depth_mm, NEW.colour, NEW.clarity, NEW.treatment, NEW.treatment_note, NEW.origin,
   NEW.locality, NEW.lab_grown, NEW.cert_lab, NEW.cert_number)
)
EXECUTE FUNCTION revise_offers_of_listing();
