CREATE TABLE "event_scores" (
	"event_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"score" bigint NOT NULL,
	"reached_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "event_scores_event_id_creator_id_pk" PRIMARY KEY("event_id","creator_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"name" text NOT NULL,
	"metric" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"prizes" jsonb NOT NULL,
	"sequence" integer DEFAULT 0 NOT NULL,
	"broadcast_at" timestamp (3) with time zone,
	"is_result_announced" boolean DEFAULT false NOT NULL,
	CONSTRAINT "events_end_after_start" CHECK ("events"."end_at" > "events"."start_at")
);
--> statement-breakpoint
CREATE TABLE "live_activities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"agency_id" uuid NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "event_scores" ADD CONSTRAINT "event_scores_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_scores" ADD CONSTRAINT "event_scores_creator_id_creators_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."creators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_activities" ADD CONSTRAINT "live_activities_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "event_scores_ranking_index" ON "event_scores" USING btree ("event_id","score" DESC NULLS FIRST,"reached_at","creator_id");--> statement-breakpoint
CREATE INDEX "events_agency_id_start_at_id_index" ON "events" USING btree ("agency_id","start_at","id");--> statement-breakpoint
CREATE INDEX "events_agency_id_end_at_id_index" ON "events" USING btree ("agency_id","end_at","id");--> statement-breakpoint
CREATE INDEX "events_unannounced_index" ON "events" USING btree ("end_at") WHERE not "events"."is_result_announced";