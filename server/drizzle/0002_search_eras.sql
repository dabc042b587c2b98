DROP INDEX "search_entries_terms_index";--> statement-breakpoint
DELETE FROM "search_entries" WHERE "target_type" = 'user' AND "target_id" NOT IN (SELECT "id" FROM "users" WHERE "role" = 'writer');--> statement-breakpoint
CREATE INDEX "search_entries_terms_index" ON "search_entries" USING gin ((array[(seq >> 8) * 32 + 8, (seq >> 10) * 32 + 10, (seq >> 12) * 32 + 12, (seq >> 14) * 32 + 14, (seq >> 16) * 32 + 16, (seq >> 18) * 32 + 18, (seq >> 20) * 32 + 20, (seq >> 22) * 32 + 22, (seq >> 24) * 32 + 24, (seq >> 26) * 32 + 26]),(title_terms || body_terms));
