CREATE TABLE "insight_entries" (
	"agency_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"rank" integer NOT NULL,
	"creator_id" uuid NOT NULL,
	"insight" jsonb NOT NULL,
	CONSTRAINT "insight_entries_agency_id_kind_rank_pk" PRIMARY KEY("agency_id","kind","rank")
);
--> statement-breakpoint
CREATE TABLE "insight_snapshots" (
	"agency_id" uuid PRIMARY KEY NOT NULL,
	"source_key" text NOT NULL,
	"summary" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "insight_snapshots" ADD CONSTRAINT "insight_snapshots_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "insight_entries_creator_index" ON "insight_entries" USING btree ("creator_id");