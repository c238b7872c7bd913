CREATE TABLE "report_changes" (
	"import_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"previous_net_idr" bigint,
	"net_idr" bigint,
	"overpaid_idr" bigint NOT NULL,
	"sort_group" integer GENERATED ALWAYS AS (case when overpaid_idr > 0 then 2 when net_idr is null then 1 else 0 end) STORED NOT NULL,
	"difference_idr" bigint GENERATED ALWAYS AS (abs(coalesce(net_idr, 0) - coalesce(previous_net_idr, 0))) STORED NOT NULL,
	CONSTRAINT "report_changes_pk" PRIMARY KEY("import_id","sort_group","difference_idr","creator_id")
);
--> statement-breakpoint
CREATE TABLE "report_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"status" text NOT NULL,
	"origin" text NOT NULL,
	"file_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"layout" jsonb NOT NULL,
	"month" text NOT NULL,
	"is_month_chosen" boolean NOT NULL,
	"chosen_terms_source" text,
	"summary" jsonb NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_mappings" (
	"agency_id" uuid NOT NULL,
	"header_signature" text NOT NULL,
	"mapping" jsonb NOT NULL,
	CONSTRAINT "report_mappings_agency_id_header_signature_pk" PRIMARY KEY("agency_id","header_signature")
);
--> statement-breakpoint
CREATE TABLE "report_rows" (
	"import_id" uuid NOT NULL,
	"row_number" integer NOT NULL,
	"external_id" text,
	"handle" text,
	"display_name" text,
	"diamonds" bigint,
	"live_minutes" bigint,
	"valid_days" bigint,
	"cell_problem" jsonb,
	"linked_creator_id" uuid,
	"creator_id" uuid,
	"problem_code" text,
	"related_row_number" integer,
	"sort_group" integer GENERATED ALWAYS AS ((problem_code is null)::int) STORED NOT NULL,
	CONSTRAINT "report_rows_import_id_row_number_pk" PRIMARY KEY("import_id","row_number")
);
--> statement-breakpoint
ALTER TABLE "report_changes" ADD CONSTRAINT "report_changes_import_id_report_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."report_imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_imports" ADD CONSTRAINT "report_imports_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_imports" ADD CONSTRAINT "report_imports_file_id_report_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."report_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_mappings" ADD CONSTRAINT "report_mappings_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_rows" ADD CONSTRAINT "report_rows_import_id_report_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."report_imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "report_imports_agency_id_month_version_index" ON "report_imports" USING btree ("agency_id","month","version") WHERE "report_imports"."status" = 'calculated';--> statement-breakpoint
CREATE INDEX "report_imports_updated_at_index" ON "report_imports" USING btree ("updated_at") WHERE "report_imports"."status" = 'previewed';--> statement-breakpoint
CREATE INDEX "report_imports_file_id_index" ON "report_imports" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "report_rows_import_id_sort_group_row_number_index" ON "report_rows" USING btree ("import_id","sort_group","row_number");