CREATE TABLE "search_entries" (
	"target_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"result_id" uuid NOT NULL,
	"result_group" text NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"owner_id" uuid,
	"terms_version" text NOT NULL,
	"title_length" smallint NOT NULL,
	"title_terms" "tsvector" NOT NULL,
	"body_terms" "tsvector" NOT NULL,
	CONSTRAINT "search_entries_target_id_target_type_pk" PRIMARY KEY("target_id","target_type")
);
--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "search_entries_result_group_seq_index" ON "search_entries" USING btree ("result_group","seq");--> statement-breakpoint
CREATE INDEX "search_entries_owner_id_index" ON "search_entries" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "search_entries_terms_version_index" ON "search_entries" USING btree ("terms_version");--> statement-breakpoint
CREATE INDEX "search_entries_terms_index" ON "search_entries" USING gin ((title_terms || body_terms)) WITH (gin_pending_list_limit=128);