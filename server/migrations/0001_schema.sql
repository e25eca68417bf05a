CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"post_id" uuid,
	"comment_id" uuid,
	"gecko_id" uuid,
	"parent_gecko_id" uuid,
	"moderation_action_id" uuid,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "activities_event_unique" UNIQUE NULLS NOT DISTINCT("actor_id","recipient_id","kind","post_id","comment_id","gecko_id","parent_gecko_id","moderation_action_id")
);
--> statement-breakpoint
CREATE TABLE "authorization_requests" (
	"state" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"nonce" text NOT NULL,
	"provider_code_verifier" text NOT NULL,
	"app_redirect_uri" text NOT NULL,
	"app_state" text NOT NULL,
	"app_code_challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"provider" text NOT NULL,
	"user_id" uuid NOT NULL,
	"encrypted_refresh_token" text,
	CONSTRAINT "identities_issuer_subject_pk" PRIMARY KEY("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"code_challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comment_likes" (
	"comment_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "comment_likes_comment_id_user_id_pk" PRIMARY KEY("comment_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"post_id" uuid NOT NULL,
	"parent_id" uuid,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"mentions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"under_review" boolean DEFAULT false NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "geckos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"id_code" text NOT NULL,
	"name" text NOT NULL,
	"sex" text NOT NULL,
	"hatch_date" date,
	"hatch_approx" boolean DEFAULT false NOT NULL,
	"morph" text DEFAULT '' NOT NULL,
	"traits" text[] DEFAULT '{}' NOT NULL,
	"photo_keys" uuid[] DEFAULT '{}' NOT NULL,
	"sire_id" uuid,
	"dam_id" uuid,
	"has_verified_bloodline" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"visibility" text DEFAULT 'private' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"listed_at" timestamp (3) with time zone,
	"latest_weight_date" date,
	"latest_weight_tenths" smallint,
	"previous_weight_tenths" smallint,
	"is_external" boolean DEFAULT false NOT NULL,
	"breeder_name" text,
	"geo_cell" text,
	"search_text" text DEFAULT '' NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"under_review" boolean DEFAULT false NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_count" integer NOT NULL,
	"updated_count" integer NOT NULL,
	"unchanged_count" integer NOT NULL,
	"skipped_count" integer NOT NULL,
	"external_ancestor_count" integer NOT NULL,
	"weight_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parent_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	"role" text NOT NULL,
	"state" text NOT NULL,
	"is_recorded_by_owner" boolean NOT NULL,
	"requested_by" uuid,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"gecko_id" uuid NOT NULL,
	"sender_id" uuid,
	"recipient_id" uuid,
	"state" text NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"thumbhash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"first_member_id" uuid NOT NULL,
	"second_member_id" uuid NOT NULL,
	"last_sequence_number" integer NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversations_member_order" CHECK ("conversations"."first_member_id" < "conversations"."second_member_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sequence_number" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"text" text NOT NULL,
	"photo_key" uuid,
	"subject_type" text,
	"subject_id" uuid,
	"hidden" boolean DEFAULT false NOT NULL,
	"under_review" boolean DEFAULT false NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "moderation_actions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "moderation_actions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"type" text NOT NULL,
	"moderator_id" uuid,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid,
	"report_id" uuid,
	"reason" text,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"undone_by_id" uuid,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"detail" text,
	"state" text DEFAULT 'open' NOT NULL,
	"snapshot" jsonb,
	"photo_keys" uuid[] NOT NULL,
	"action_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_reporter_unique" UNIQUE("target_id","target_type","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "post_hashtags" (
	"post_id" uuid NOT NULL,
	"tag" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "post_hashtags_post_id_tag_pk" PRIMARY KEY("post_id","tag")
);
--> statement-breakpoint
CREATE TABLE "post_likes" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "post_likes_user_id_post_id_pk" PRIMARY KEY("user_id","post_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	"mentions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"photo_keys" uuid[] NOT NULL,
	"photo_descriptions" text[] DEFAULT '{}' NOT NULL,
	"gecko_ids" uuid[] DEFAULT '{}' NOT NULL,
	"geo_cell" text,
	"hidden" boolean DEFAULT false NOT NULL,
	"under_review" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"edited_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_posts" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_posts_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "share_links" (
	"gecko_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "share_links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "story_views" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seen_photo_count" integer NOT NULL,
	CONSTRAINT "story_views_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_distinct_users" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id"),
	CONSTRAINT "follows_distinct_users" CHECK ("follows"."follower_id" <> "follows"."followee_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"handle" text NOT NULL,
	"display_name" text NOT NULL,
	"avatar_key" uuid,
	"bio" text DEFAULT '' NOT NULL,
	"country" text,
	"geo_cell" text,
	"geo_row" smallint GENERATED ALWAYS AS (split_part(geo_cell, ':', 1)::smallint) STORED,
	"geo_column" smallint GENERATED ALWAYS AS (split_part(geo_cell, ':', 2)::smallint) STORED,
	"geo_point" "cube" GENERATED ALWAYS AS (coalesce(geo_cell_point(geo_cell), '(0, 0, 100000)')) STORED NOT NULL,
	"discoverable" boolean DEFAULT false NOT NULL,
	"role" text DEFAULT 'keeper' NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"under_review" boolean DEFAULT false NOT NULL,
	"search_text" text NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weight_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"gecko_id" uuid NOT NULL,
	"date" date NOT NULL,
	"tenths" smallint NOT NULL,
	"note" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weight_entry_tombstones" (
	"id" uuid PRIMARY KEY NOT NULL,
	"gecko_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_moderation_action_id_moderation_actions_id_fk" FOREIGN KEY ("moderation_action_id") REFERENCES "public"."moderation_actions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comment_likes" ADD CONSTRAINT "comment_likes_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comment_likes" ADD CONSTRAINT "comment_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_parent_id_comments_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "geckos" ADD CONSTRAINT "geckos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "geckos" ADD CONSTRAINT "geckos_sire_id_geckos_id_fk" FOREIGN KEY ("sire_id") REFERENCES "public"."geckos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "geckos" ADD CONSTRAINT "geckos_dam_id_geckos_id_fk" FOREIGN KEY ("dam_id") REFERENCES "public"."geckos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_child_id_geckos_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."geckos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_parent_id_geckos_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."geckos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_requested_by_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_gecko_id_geckos_id_fk" FOREIGN KEY ("gecko_id") REFERENCES "public"."geckos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_first_member_id_users_id_fk" FOREIGN KEY ("first_member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_second_member_id_users_id_fk" FOREIGN KEY ("second_member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_undone_by_id_users_id_fk" FOREIGN KEY ("undone_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_action_id_moderation_actions_id_fk" FOREIGN KEY ("action_id") REFERENCES "public"."moderation_actions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_hashtags" ADD CONSTRAINT "post_hashtags_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_likes" ADD CONSTRAINT "post_likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_likes" ADD CONSTRAINT "post_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_posts" ADD CONSTRAINT "saved_posts_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_posts" ADD CONSTRAINT "saved_posts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_gecko_id_geckos_id_fk" FOREIGN KEY ("gecko_id") REFERENCES "public"."geckos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_views" ADD CONSTRAINT "story_views_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_views" ADD CONSTRAINT "story_views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weight_entries" ADD CONSTRAINT "weight_entries_gecko_id_geckos_id_fk" FOREIGN KEY ("gecko_id") REFERENCES "public"."geckos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weight_entry_tombstones" ADD CONSTRAINT "weight_entry_tombstones_gecko_id_geckos_id_fk" FOREIGN KEY ("gecko_id") REFERENCES "public"."geckos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activities_recipient_index" ON "activities" USING btree ("recipient_id","created_at","id");--> statement-breakpoint
CREATE INDEX "activities_unread_index" ON "activities" USING btree ("recipient_id") WHERE not "activities"."is_read";--> statement-breakpoint
CREATE INDEX "activities_like_index" ON "activities" USING btree (coalesce("comment_id", "post_id"),"created_at","id") WHERE "activities"."kind" in ('postLike', 'commentLike');--> statement-breakpoint
CREATE INDEX "identities_user_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "comment_likes_user_index" ON "comment_likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "comments_post_index" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_parent_index" ON "comments" USING btree ("parent_id","created_at","id") WHERE "comments"."parent_id" is not null;--> statement-breakpoint
CREATE INDEX "comments_author_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "comments_mention_index" ON "comments" USING gin ("mentions" jsonb_path_ops) WHERE "comments"."mentions" <> '[]';--> statement-breakpoint
CREATE UNIQUE INDEX "geckos_id_code_unique" ON "geckos" USING btree ("owner_id",lower("id_code")) WHERE "geckos"."deleted_at" is null and not "geckos"."is_external";--> statement-breakpoint
CREATE INDEX "geckos_owner_index" ON "geckos" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "geckos_public_id_code_index" ON "geckos" USING btree ((lower("id_code") collate "C")) WHERE "geckos"."deleted_at" is null and not "geckos"."is_external"
          and "geckos"."visibility" = 'public' and not "geckos"."hidden";--> statement-breakpoint
CREATE INDEX "geckos_sire_index" ON "geckos" USING btree ("sire_id");--> statement-breakpoint
CREATE INDEX "geckos_dam_index" ON "geckos" USING btree ("dam_id");--> statement-breakpoint
CREATE INDEX "geckos_search_index" ON "geckos" USING gin (text_bigrams("search_text"));--> statement-breakpoint
CREATE INDEX "geckos_traits_index" ON "geckos" USING gin (array_append("traits", "morph"));--> statement-breakpoint
CREATE INDEX "geckos_breeding_traits_index" ON "geckos" USING gin (array_append("traits", "morph")) WHERE "geckos"."status" = 'forBreeding';--> statement-breakpoint
CREATE INDEX "geckos_newest_index" ON "geckos" USING btree ("created_at","id") WHERE "geckos"."visibility" = 'public';--> statement-breakpoint
CREATE INDEX "geckos_listed_index" ON "geckos" USING btree ("listed_at") WHERE "geckos"."listed_at" is not null;--> statement-breakpoint
CREATE INDEX "imports_owner_index" ON "imports" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "parent_links_role_unique" ON "parent_links" USING btree ("child_id","role") WHERE "parent_links"."state" <> 'rejected';--> statement-breakpoint
CREATE INDEX "parent_links_child_index" ON "parent_links" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "parent_links_parent_index" ON "parent_links" USING btree ("parent_id","created_at","id");--> statement-breakpoint
CREATE INDEX "parent_links_pending_index" ON "parent_links" USING btree ("parent_id") WHERE "parent_links"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "parent_links_requester_index" ON "parent_links" USING btree ("requested_by");--> statement-breakpoint
CREATE INDEX "parent_links_decider_index" ON "parent_links" USING btree ("decided_by");--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_pending_unique" ON "transfers" USING btree ("gecko_id") WHERE "transfers"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "transfers_gecko_index" ON "transfers" USING btree ("gecko_id");--> statement-breakpoint
CREATE INDEX "transfers_sender_index" ON "transfers" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "transfers_recipient_index" ON "transfers" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "media_owner_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_created_index" ON "media" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_members_unique" ON "conversations" USING btree ("first_member_id","second_member_id");--> statement-breakpoint
CREATE INDEX "conversations_second_member_index" ON "conversations" USING btree ("second_member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sequence_unique" ON "messages" USING btree ("conversation_id","sequence_number");--> statement-breakpoint
CREATE INDEX "messages_sender_index" ON "messages" USING btree ("sender_id","photo_key");--> statement-breakpoint
CREATE INDEX "messages_recipient_index" ON "messages" USING btree ("recipient_id","read_at","conversation_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_created_index" ON "moderation_actions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "moderation_actions_target_index" ON "moderation_actions" USING btree ("target_id","sequence");--> statement-breakpoint
CREATE INDEX "moderation_actions_author_index" ON "moderation_actions" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_report_index" ON "moderation_actions" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "reports_open_index" ON "reports" USING btree ("created_at","id") WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "reports_reporter_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_author_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reports_action_index" ON "reports" USING btree ("action_id");--> statement-breakpoint
CREATE INDEX "reports_photo_index" ON "reports" USING gin ("photo_keys");--> statement-breakpoint
CREATE INDEX "post_hashtags_tag_index" ON "post_hashtags" USING btree ("tag","created_at","post_id");--> statement-breakpoint
CREATE INDEX "post_hashtags_created_index" ON "post_hashtags" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "post_likes_post_index" ON "post_likes" USING btree ("post_id","created_at","user_id");--> statement-breakpoint
CREATE INDEX "posts_author_index" ON "posts" USING btree ("author_id","kind","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_geo_cell_index" ON "posts" USING btree ("geo_cell","created_at","id") WHERE "posts"."kind" = 'post' and "posts"."geo_cell" is not null;--> statement-breakpoint
CREATE INDEX "posts_newest_index" ON "posts" USING btree ("created_at","id") WHERE "posts"."kind" = 'post';--> statement-breakpoint
CREATE INDEX "posts_search_index" ON "posts" USING gin (text_bigrams("search_text"));--> statement-breakpoint
CREATE INDEX "posts_gecko_index" ON "posts" USING gin ("gecko_ids") WHERE "posts"."gecko_ids" <> '{}';--> statement-breakpoint
CREATE INDEX "posts_mention_index" ON "posts" USING gin ("mentions" jsonb_path_ops) WHERE "posts"."mentions" <> '[]';--> statement-breakpoint
CREATE INDEX "posts_story_expiry_index" ON "posts" USING btree ("expires_at") WHERE "posts"."kind" = 'story';--> statement-breakpoint
CREATE INDEX "saved_posts_user_index" ON "saved_posts" USING btree ("user_id","created_at","post_id");--> statement-breakpoint
CREATE INDEX "story_views_user_index" ON "story_views" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "follows_followee_index" ON "follows" USING btree ("followee_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "users_restricted_index" ON "users" USING btree ("id") WHERE "users"."hidden" or "users"."status" = 'deleted';--> statement-breakpoint
CREATE UNIQUE INDEX "users_handle_unique" ON "users" USING btree (lower("handle"));--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin (text_bigrams("search_text"));--> statement-breakpoint
CREATE INDEX "users_newest_index" ON "users" USING btree ("created_at","id") WHERE "users"."discoverable" and "users"."status" = 'active' and not "users"."hidden";--> statement-breakpoint
CREATE INDEX "users_country_index" ON "users" USING btree ("country","created_at","id") WHERE "users"."discoverable" and "users"."status" = 'active' and not "users"."hidden";--> statement-breakpoint
CREATE INDEX "users_map_index" ON "users" USING btree ("geo_row","geo_column","id") WHERE "users"."discoverable" and "users"."status" = 'active' and not "users"."hidden";--> statement-breakpoint
CREATE INDEX "users_distance_index" ON "users" USING gist ("geo_point") WHERE "users"."discoverable" and "users"."status" = 'active' and not "users"."hidden";--> statement-breakpoint
CREATE UNIQUE INDEX "weight_entries_date_unique" ON "weight_entries" USING btree ("gecko_id","date");--> statement-breakpoint
CREATE INDEX "weight_entry_tombstones_gecko_index" ON "weight_entry_tombstones" USING btree ("gecko_id");