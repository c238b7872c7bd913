ALTER TABLE "creators" ADD COLUMN "sort_name" text GENERATED ALWAYS AS (btrim(left(lower(display_name), 40))) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "creators_name_index" ON "creators" USING btree ("agency_id","sort_name","id");--> statement-breakpoint
CREATE INDEX "creators_status_index" ON "creators" USING btree ("agency_id","status","ugc_enabled");--> statement-breakpoint
CREATE INDEX "creators_search_index" ON "creators" USING gin ("handle" gin_trgm_ops,"display_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "creator_months_diamonds_index" ON "creator_months" USING btree ("agency_id","month","diamonds","creator_id");--> statement-breakpoint
CREATE INDEX "creator_months_live_minutes_index" ON "creator_months" USING btree ("agency_id","month","live_minutes","creator_id");