CREATE TABLE "campaigns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"brief" text NOT NULL,
	"reward_idr" bigint NOT NULL,
	"quota" integer NOT NULL,
	"deadline" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"fee_basis_points" integer,
	"approved_count" integer DEFAULT 0 NOT NULL,
	"refund_idr" bigint DEFAULT 0 NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "campaigns_within_quota" CHECK ("campaigns"."approved_count" <= "campaigns"."quota")
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"campaign_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"content_url" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"reason" text,
	"is_expired" boolean DEFAULT false NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "campaigns" ADD CONSTRAINT "campaigns_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_creator_id_creators_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."creators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "campaigns_agency_id_status_status_changed_at_id_index" ON "campaigns" USING btree ("agency_id","status","status_changed_at","id");--> statement-breakpoint
CREATE INDEX "campaigns_deadline_index" ON "campaigns" USING btree ("deadline") WHERE "campaigns"."status" = 'published';--> statement-breakpoint
CREATE INDEX "submissions_campaign_id_status_submitted_at_id_index" ON "submissions" USING btree ("campaign_id","status","submitted_at","id");--> statement-breakpoint
CREATE INDEX "submissions_creator_id_submitted_at_id_index" ON "submissions" USING btree ("creator_id","submitted_at","id");--> statement-breakpoint
CREATE INDEX "submissions_agency_id_index" ON "submissions" USING btree ("agency_id") WHERE "submissions"."status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "submissions_one_approval_per_creator" ON "submissions" USING btree ("campaign_id","creator_id") WHERE "submissions"."status" = 'approved';