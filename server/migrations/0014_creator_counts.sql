CREATE TABLE "creator_counts" (
	"agency_id" uuid PRIMARY KEY NOT NULL,
	"active" integer NOT NULL,
	"inactive" integer NOT NULL,
	"left" integer NOT NULL,
	"inactive_with_ugc" integer NOT NULL,
	"joined_this_month" integer NOT NULL,
	"month_start" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "creator_counts" ADD CONSTRAINT "creator_counts_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "submissions_campaign_id_submitted_at_id_index" ON "submissions" USING btree ("campaign_id","submitted_at","id");