CREATE SEQUENCE "public"."row_order" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"writer_id" uuid NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "follows_follower_id_writer_id_pk" PRIMARY KEY("follower_id","writer_id")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"channel" text NOT NULL,
	"address" text NOT NULL,
	"code_hash" text NOT NULL,
	"link_hash" text,
	"tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sign_in_codes_linkHash_unique" UNIQUE("link_hash")
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"refresh_hash" text PRIMARY KEY NOT NULL,
	"access_hash" text NOT NULL,
	"session_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"access_expires_at" timestamp(3) with time zone NOT NULL,
	"refresh_expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "token_pairs_accessHash_unique" UNIQUE("access_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"email" text,
	"phone" text,
	"display_name" text DEFAULT '' NOT NULL,
	"name_pieces" text[] DEFAULT '{}' NOT NULL,
	"role" text DEFAULT 'member' NOT NULL,
	"expertise" text[] DEFAULT '{}' NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"push_token" text,
	"terms_accepted_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"group_id" uuid NOT NULL,
	"language" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"type" text NOT NULL,
	"category" text NOT NULL,
	"sources" jsonb NOT NULL,
	"author_id" uuid,
	"visibility" text DEFAULT 'public' NOT NULL,
	"ever_public" boolean DEFAULT false NOT NULL,
	"published_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "articles_translation_unique" UNIQUE("group_id","language")
);
--> statement-breakpoint
CREATE TABLE "chat_rooms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"name" text NOT NULL,
	"topic" text,
	"last_position" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"visibility" text DEFAULT 'public' NOT NULL,
	"shadowed" boolean DEFAULT false NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"room_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"kind" text NOT NULL,
	"media_id" uuid
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"visibility" text DEFAULT 'public' NOT NULL,
	"shadowed" boolean DEFAULT false NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"post_id" uuid
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"visibility" text DEFAULT 'public' NOT NULL,
	"shadowed" boolean DEFAULT false NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"question_id" uuid,
	"answer_id" uuid,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"actor_id" uuid,
	"read" boolean DEFAULT false NOT NULL,
	CONSTRAINT "notices_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"question_id" uuid,
	"answer_id" uuid,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"writer_id" uuid NOT NULL,
	"except_user_id" uuid,
	"told_through" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"parent_type" text NOT NULL,
	"parent_id" uuid NOT NULL,
	"attached" boolean DEFAULT false NOT NULL,
	"position" smallint DEFAULT 0 NOT NULL,
	"kind" text NOT NULL,
	"storage_key" text NOT NULL,
	"content_type" text NOT NULL,
	"fingerprint" text NOT NULL,
	"alt_text" text,
	"duration_sec" integer,
	"width" integer,
	"height" integer,
	"bytes" integer NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "admin_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"admin_id" uuid NOT NULL,
	"act" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"subject_id" uuid,
	"detail" text[] DEFAULT '{}' NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"reporter_id" uuid,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"target_author_id" uuid,
	"reason" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"watched_terms" text[] DEFAULT '{}' NOT NULL,
	"copy" jsonb,
	"media_ids" uuid[] DEFAULT '{}' NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"handled_by" uuid,
	"handled_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "watched_terms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"term" text NOT NULL,
	"action" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"visibility" text DEFAULT 'public' NOT NULL,
	"shadowed" boolean DEFAULT false NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"question_id" uuid,
	"linked_article_ids" uuid[] DEFAULT '{}' NOT NULL,
	"credit" text DEFAULT 'none' NOT NULL,
	"edited_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "drafts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"owner_id" uuid NOT NULL,
	"category" text,
	"title" text DEFAULT '' NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"images" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"stamps" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"gone" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "earlier_versions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"title" text,
	"body" text NOT NULL,
	"replaced_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follow_ups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"visibility" text DEFAULT 'public' NOT NULL,
	"shadowed" boolean DEFAULT false NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"answer_id" uuid
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint DEFAULT nextval('row_order') NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"visibility" text DEFAULT 'public' NOT NULL,
	"shadowed" boolean DEFAULT false NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"category" text NOT NULL,
	"title" text NOT NULL,
	"excerpt" text NOT NULL,
	"image_count" smallint DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'awaiting' NOT NULL,
	"best_answer_id" uuid,
	"answer_count" integer DEFAULT 0 NOT NULL,
	"resolved_seq" bigint,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"answered_at" timestamp(3) with time zone,
	"resolved_at" timestamp(3) with time zone,
	"edited_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "writer_totals" (
	"writer_id" uuid NOT NULL,
	"slot" smallint NOT NULL,
	"answer_count" integer NOT NULL,
	"best_answer_count" integer NOT NULL,
	CONSTRAINT "writer_totals_writer_id_slot_pk" PRIMARY KEY("writer_id","slot")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigint PRIMARY KEY DEFAULT nextval('row_order') NOT NULL,
	"payload" "bytea",
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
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
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_writer_id_users_id_fk" FOREIGN KEY ("writer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "articles" ADD CONSTRAINT "articles_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_room_id_chat_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."chat_rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_writer_id_users_id_fk" FOREIGN KEY ("writer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_author_id_users_id_fk" FOREIGN KEY ("target_author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drafts" ADD CONSTRAINT "drafts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earlier_versions" ADD CONSTRAINT "earlier_versions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_ups_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_ups_answer_id_answers_id_fk" FOREIGN KEY ("answer_id") REFERENCES "public"."answers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "writer_totals" ADD CONSTRAINT "writer_totals_writer_id_users_id_fk" FOREIGN KEY ("writer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocker_id_seq_index" ON "blocks" USING btree ("blocker_id","seq");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "follows_writer_id_seq_index" ON "follows" USING btree ("writer_id","seq");--> statement-breakpoint
CREATE INDEX "sign_in_codes_address_index" ON "sign_in_codes" USING btree ("address");--> statement-breakpoint
CREATE INDEX "sign_in_codes_created_at_index" ON "sign_in_codes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "token_pairs_session_id_index" ON "token_pairs" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "token_pairs_user_id_index" ON "token_pairs" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "token_pairs_refresh_expires_at_index" ON "token_pairs" USING btree ("refresh_expires_at");--> statement-breakpoint
CREATE INDEX "users_seq_index" ON "users" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "users_name_pieces_index" ON "users" USING gin ("name_pieces");--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("role") WHERE role <> 'member';--> statement-breakpoint
CREATE INDEX "articles_seq_index" ON "articles" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "articles_category_seq_index" ON "articles" USING btree ("category","seq");--> statement-breakpoint
CREATE INDEX "articles_author_id_seq_index" ON "articles" USING btree ("author_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_room_id_position_index" ON "messages" USING btree ("room_id","position");--> statement-breakpoint
CREATE INDEX "messages_hidden_index" ON "messages" USING btree ("seq") WHERE visibility = 'hidden';--> statement-breakpoint
CREATE INDEX "messages_author_id_index" ON "messages" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "comments_post_id_seq_index" ON "comments" USING btree ("post_id","seq");--> statement-breakpoint
CREATE INDEX "comments_hidden_index" ON "comments" USING btree ("seq") WHERE visibility = 'hidden';--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "posts_seq_index" ON "posts" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "posts_hidden_index" ON "posts" USING btree ("seq") WHERE visibility = 'hidden';--> statement-breakpoint
CREATE INDEX "posts_author_id_index" ON "posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_seq_index" ON "notices" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "notices_user_id_actor_id_index" ON "notices" USING btree ("user_id","actor_id") WHERE not read;--> statement-breakpoint
CREATE INDEX "notices_actor_id_index" ON "notices" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "outbox_seq_index" ON "outbox" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "media_parent_id_index" ON "media" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_created_at_index" ON "media" USING btree ("created_at") WHERE not attached;--> statement-breakpoint
CREATE INDEX "admin_log_seq_index" ON "admin_log" USING btree ("seq");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_reporter_id_target_type_target_id_index" ON "reports" USING btree ("reporter_id","target_type","target_id");--> statement-breakpoint
CREATE INDEX "reports_status_seq_index" ON "reports" USING btree ("status","seq");--> statement-breakpoint
CREATE INDEX "reports_target_id_seq_index" ON "reports" USING btree ("target_id","seq");--> statement-breakpoint
CREATE INDEX "reports_seq_index" ON "reports" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_seq_index" ON "reports" USING btree ("reporter_id","seq");--> statement-breakpoint
CREATE INDEX "reports_target_author_id_index" ON "reports" USING btree ("target_author_id");--> statement-breakpoint
CREATE INDEX "reports_media_ids_index" ON "reports" USING gin ("media_ids") WHERE media_ids <> '{}';--> statement-breakpoint
CREATE INDEX "answers_question_id_seq_index" ON "answers" USING btree ("question_id","seq");--> statement-breakpoint
CREATE INDEX "answers_hidden_index" ON "answers" USING btree ("seq") WHERE visibility = 'hidden';--> statement-breakpoint
CREATE INDEX "answers_author_id_seq_index" ON "answers" USING btree ("author_id","seq");--> statement-breakpoint
CREATE INDEX "answers_author_id_question_id_index" ON "answers" USING btree ("author_id","question_id") WHERE shadowed;--> statement-breakpoint
CREATE INDEX "drafts_owner_id_gone_seq_index" ON "drafts" USING btree ("owner_id","gone","seq");--> statement-breakpoint
CREATE INDEX "earlier_versions_target_id_seq_index" ON "earlier_versions" USING btree ("target_id","seq");--> statement-breakpoint
CREATE INDEX "earlier_versions_author_id_index" ON "earlier_versions" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "follow_ups_answer_id_seq_index" ON "follow_ups" USING btree ("answer_id","seq");--> statement-breakpoint
CREATE INDEX "follow_ups_hidden_index" ON "follow_ups" USING btree ("seq") WHERE visibility = 'hidden';--> statement-breakpoint
CREATE INDEX "follow_ups_author_id_index" ON "follow_ups" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "questions_seq_index" ON "questions" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "questions_hidden_index" ON "questions" USING btree ("seq") WHERE visibility = 'hidden';--> statement-breakpoint
CREATE INDEX "questions_category_seq_index" ON "questions" USING btree ("category","seq");--> statement-breakpoint
CREATE INDEX "questions_author_id_seq_index" ON "questions" USING btree ("author_id","seq");--> statement-breakpoint
CREATE INDEX "questions_status_seq_index" ON "questions" USING btree ("status","seq") WHERE status <> 'resolved';--> statement-breakpoint
CREATE INDEX "questions_category_status_seq_index" ON "questions" USING btree ("category","status","seq") WHERE status <> 'resolved';--> statement-breakpoint
CREATE INDEX "questions_resolved_seq_index" ON "questions" USING btree ("resolved_seq") WHERE status = 'resolved';--> statement-breakpoint
CREATE INDEX "questions_category_resolved_seq_index" ON "questions" USING btree ("category","resolved_seq") WHERE status = 'resolved';--> statement-breakpoint
CREATE INDEX "search_entries_result_group_seq_index" ON "search_entries" USING btree ("result_group","seq");--> statement-breakpoint
CREATE INDEX "search_entries_owner_id_index" ON "search_entries" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "search_entries_terms_version_index" ON "search_entries" USING btree ("terms_version");--> statement-breakpoint
CREATE INDEX "search_entries_terms_index" ON "search_entries" USING gin ((title_terms || body_terms)) WITH (gin_pending_list_limit=128);