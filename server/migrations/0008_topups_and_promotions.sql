CREATE TABLE "banner_images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"status" text NOT NULL,
	"title" text,
	"content" "bytea",
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "promotions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"title" text NOT NULL,
	"target_url" text NOT NULL,
	"image_id" uuid NOT NULL,
	"ai_generated" boolean NOT NULL,
	"days" integer NOT NULL,
	"cost_idr" bigint NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "topups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"checkout_url" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"failure_reason" text,
	"paid_amount_idr" bigint
);
--> statement-breakpoint
ALTER TABLE "banner_images" ADD CONSTRAINT "banner_images_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promotions" ADD CONSTRAINT "promotions_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promotions" ADD CONSTRAINT "promotions_image_id_banner_images_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."banner_images"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topups" ADD CONSTRAINT "topups_id_transactions_id_fk" FOREIGN KEY ("id") REFERENCES "public"."transactions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "promotions_agency_id_submitted_at_id_index" ON "promotions" USING btree ("agency_id","submitted_at","id");--> statement-breakpoint
CREATE INDEX "promotions_image_id_index" ON "promotions" USING btree ("image_id");--> statement-breakpoint
CREATE INDEX "promotions_scheduled_index" ON "promotions" USING btree ("status","starts_at","id") WHERE "promotions"."status" in ('approved', 'live');--> statement-breakpoint
CREATE INDEX "transactions_agency_id_type_created_at_sequence_index" ON "transactions" USING btree ("agency_id","type","created_at","sequence");--> statement-breakpoint
CREATE INDEX "transactions_unsuccessful_index" ON "transactions" USING btree ("agency_id","created_at","sequence") WHERE "transactions"."status" <> 'success';