CREATE TABLE "prospect_invites" (
	"prospect_id" uuid NOT NULL,
	"agency_id" uuid NOT NULL,
	"invited_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "prospect_invites_prospect_id_agency_id_pk" PRIMARY KEY("prospect_id","agency_id")
);
--> statement-breakpoint
CREATE TABLE "prospects" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"masked_handle" text NOT NULL,
	"masked_contact" text NOT NULL,
	"category" text NOT NULL,
	"follower_band" text NOT NULL,
	"city" text,
	"listed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"name" text NOT NULL,
	"handle" text NOT NULL,
	"phone" text NOT NULL,
	"message" text NOT NULL,
	"is_referred" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "applications_agencyId_phone_handle_unique" UNIQUE("agency_id","phone","handle")
);
--> statement-breakpoint
CREATE TABLE "website_settings" (
	"agency_id" uuid PRIMARY KEY NOT NULL,
	"introduction" text NOT NULL,
	"shows_bonus_levels" boolean NOT NULL,
	"shows_events" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "prospect_invites" ADD CONSTRAINT "prospect_invites_prospect_id_prospects_id_fk" FOREIGN KEY ("prospect_id") REFERENCES "public"."prospects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prospect_invites" ADD CONSTRAINT "prospect_invites_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "website_settings" ADD CONSTRAINT "website_settings_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "prospect_invites_agency_id_invited_at_prospect_id_index" ON "prospect_invites" USING btree ("agency_id","invited_at","prospect_id");--> statement-breakpoint
CREATE INDEX "prospects_listed_at_id_index" ON "prospects" USING btree ("listed_at","id");--> statement-breakpoint
CREATE INDEX "prospects_category_listed_at_id_index" ON "prospects" USING btree ("category","listed_at","id");--> statement-breakpoint
CREATE INDEX "prospects_follower_band_listed_at_id_index" ON "prospects" USING btree ("follower_band","listed_at","id");--> statement-breakpoint
CREATE INDEX "prospects_search_index" ON "prospects" USING gin ("masked_handle" gin_trgm_ops,"city" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "applications_agency_id_created_at_id_index" ON "applications" USING btree ("agency_id","created_at","id");