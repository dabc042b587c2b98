CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'The administrators'' log cannot be changed';
END $$;
--> statement-breakpoint
CREATE TRIGGER admin_log_unchangeable BEFORE UPDATE OR DELETE ON admin_log FOR EACH ROW EXECUTE FUNCTION refuse_change();
