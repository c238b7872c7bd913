DROP INDEX "withdrawals_creator_id_index";--> statement-breakpoint
ALTER TABLE "withdrawals" ADD COLUMN "completed_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "violations_agency_id_category_created_at_id_index" ON "violations" USING btree ("agency_id","category","created_at","id");--> statement-breakpoint
CREATE INDEX "withdrawals_approved_index" ON "withdrawals" USING btree ("agency_id","decided_at","id") WHERE "withdrawals"."status" in ('approved', 'paid', 'failed');--> statement-breakpoint
CREATE INDEX "withdrawals_rejected_index" ON "withdrawals" USING btree ("agency_id","decided_at","id") WHERE "withdrawals"."status" = 'rejected';--> statement-breakpoint
CREATE INDEX "withdrawals_creator_id_requested_at_id_index" ON "withdrawals" USING btree ("creator_id","requested_at","id");