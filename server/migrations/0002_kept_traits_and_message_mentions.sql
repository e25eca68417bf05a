CREATE TABLE "kept_traits" (
	"owner_id" uuid NOT NULL,
	"gecko_id" uuid NOT NULL,
	"trait" text NOT NULL,
	"sex" text NOT NULL,
	"status" text NOT NULL,
	"has_verified_bloodline" boolean NOT NULL,
	CONSTRAINT "kept_traits_owner_id_gecko_id_trait_pk" PRIMARY KEY("owner_id","gecko_id","trait")
);
--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "mentions" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "kept_traits" ADD CONSTRAINT "kept_traits_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "kept_traits_search_index" ON "kept_traits" USING btree ("trait","owner_id","gecko_id","sex","status","has_verified_bloodline");--> statement-breakpoint
CREATE INDEX "geckos_public_morph_index" ON "geckos" USING btree ("owner_id","morph") WHERE "geckos"."deleted_at" is null and not "geckos"."is_external"
          and "geckos"."visibility" = 'public' and not "geckos"."hidden";--> statement-breakpoint
CREATE INDEX "messages_mention_index" ON "messages" USING gin ("mentions" jsonb_path_ops) WHERE "messages"."mentions" <> '[]';--> statement-breakpoint
ALTER TABLE "geckos" DROP COLUMN "geo_cell";