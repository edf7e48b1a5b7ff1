-- Records are never removed but with their user, so inserts and updates are all there is to count.
CREATE FUNCTION count_record_kilobytes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE users SET record_kilobytes = record_kilobytes + NEW.kilobytes - coalesce(OLD.kilobytes, 0)
	WHERE id = NEW.user_id;
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER record_added AFTER INSERT ON records
FOR EACH ROW EXECUTE FUNCTION count_record_kilobytes();
--> statement-breakpoint
CREATE TRIGGER record_resized AFTER UPDATE ON records
FOR EACH ROW WHEN (OLD.kilobytes <> NEW.kilobytes) EXECUTE FUNCTION count_record_kilobytes();
