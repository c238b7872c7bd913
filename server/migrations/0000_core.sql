CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "agencies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"commission_basis_points" integer NOT NULL,
	"time_zone" text NOT NULL,
	"slug" text NOT NULL,
	"referral_code" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "agencies_slug_unique" UNIQUE("slug"),
	CONSTRAINT "agencies_referralCode_unique" UNIQUE("referral_code")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"agency_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"action" text NOT NULL,
	"subject" text,
	"month" text,
	"amount_idr" bigint,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"password_hash" text NOT NULL,
	"pin_hash" text,
	"pin_fail_count" integer DEFAULT 0 NOT NULL,
	"pin_lock_count" integer DEFAULT 0 NOT NULL,
	"pin_locked_until" timestamp (3) with time zone,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "level_tables" (
	"agency_id" uuid PRIMARY KEY NOT NULL,
	"levels" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "creator_aliases" (
	"agency_id" uuid NOT NULL,
	"handle" text NOT NULL,
	"creator_id" uuid NOT NULL,
	CONSTRAINT "creator_aliases_agency_id_handle_pk" PRIMARY KEY("agency_id","handle")
);
--> statement-breakpoint
CREATE TABLE "creators" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"handle" text NOT NULL,
	"display_name" text NOT NULL,
	"external_id" text,
	"status" text DEFAULT 'active' NOT NULL,
	"ugc_enabled" boolean DEFAULT true NOT NULL,
	"bank_label" text,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "creators_handle_unique" UNIQUE("agency_id","handle"),
	CONSTRAINT "creators_external_id_unique" UNIQUE("agency_id","external_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"texts" jsonb NOT NULL,
	"target_route" text NOT NULL,
	"deduplication_key" text,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_agencyId_deduplicationKey_unique" UNIQUE("agency_id","deduplication_key")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"account_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"response_status" integer NOT NULL,
	"response_body" json NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_account_id_key_pk" PRIMARY KEY("account_id","key")
);
--> statement-breakpoint
CREATE TABLE "pin_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"request_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "diamond_rates" (
	"month" text PRIMARY KEY NOT NULL,
	"scaled_rate" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "platform_prices" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"campaign_fee_basis_points" integer NOT NULL,
	"promotion_day_price_idr" bigint NOT NULL,
	CONSTRAINT "platform_prices_single_row" CHECK ("platform_prices"."is_singleton")
);
--> statement-breakpoint
CREATE TABLE "creator_months" (
	"creator_id" uuid NOT NULL,
	"month" text NOT NULL,
	"agency_id" uuid NOT NULL,
	"valid_days" integer NOT NULL,
	"level_reached" integer,
	"diamonds" bigint NOT NULL,
	"live_minutes" bigint NOT NULL,
	"royalty_idr" bigint NOT NULL,
	"commission_idr" bigint NOT NULL,
	"bonus_idr" bigint NOT NULL,
	"deduction_idr" bigint NOT NULL,
	"net_idr" bigint NOT NULL,
	CONSTRAINT "creator_months_creator_id_month_pk" PRIMARY KEY("creator_id","month")
);
--> statement-breakpoint
CREATE TABLE "recaps" (
	"agency_id" uuid NOT NULL,
	"month" text NOT NULL,
	"scaled_rate" bigint NOT NULL,
	"commission_basis_points" integer NOT NULL,
	"levels" jsonb NOT NULL,
	"is_provisional" boolean NOT NULL,
	"is_paid_externally" boolean NOT NULL,
	"covered_day_count" integer NOT NULL,
	"creator_count" integer NOT NULL,
	"diamonds" bigint NOT NULL,
	"live_minutes" bigint NOT NULL,
	"royalty_idr" bigint NOT NULL,
	"commission_idr" bigint NOT NULL,
	"bonus_idr" bigint NOT NULL,
	"deduction_idr" bigint NOT NULL,
	"net_idr" bigint NOT NULL,
	"calculated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recaps_agency_id_month_pk" PRIMARY KEY("agency_id","month")
);
--> statement-breakpoint
CREATE TABLE "violations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"month" text NOT NULL,
	"category" text NOT NULL,
	"note" text NOT NULL,
	"deduction_idr" bigint DEFAULT 0 NOT NULL,
	"reversed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"agency_id" uuid NOT NULL,
	"type" text NOT NULL,
	"amount_idr" bigint NOT NULL,
	"status" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"label" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "transactions_type_refId_unique" UNIQUE("type","ref_id")
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"agency_id" uuid PRIMARY KEY NOT NULL,
	"balance_idr" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "wallets_balance_not_negative" CHECK ("wallets"."balance_idr" >= 0)
);
--> statement-breakpoint
CREATE TABLE "withdrawals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"amount_idr" bigint NOT NULL,
	"bank_label" text,
	"bonus_month" text,
	"status" text NOT NULL,
	"reason" text,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	CONSTRAINT "withdrawals_amount_positive" CHECK ("withdrawals"."amount_idr" > 0)
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "level_tables" ADD CONSTRAINT "level_tables_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "creator_aliases" ADD CONSTRAINT "creator_aliases_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "creator_aliases" ADD CONSTRAINT "creator_aliases_creator_id_creators_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."creators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "creators" ADD CONSTRAINT "creators_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pin_tokens" ADD CONSTRAINT "pin_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "creator_months" ADD CONSTRAINT "creator_months_creator_id_creators_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."creators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recaps" ADD CONSTRAINT "recaps_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "violations" ADD CONSTRAINT "violations_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "violations" ADD CONSTRAINT "violations_creator_id_creators_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."creators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "withdrawals" ADD CONSTRAINT "withdrawals_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "withdrawals" ADD CONSTRAINT "withdrawals_creator_id_creators_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."creators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_agency_id_id_index" ON "audit_entries" USING btree ("agency_id","id");--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "notifications_agency_id_created_at_id_index" ON "notifications" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "pin_tokens_session_id_index" ON "pin_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "creator_months_net_index" ON "creator_months" USING btree ("agency_id","month","net_idr","creator_id");--> statement-breakpoint
CREATE INDEX "violations_agency_id_created_at_id_index" ON "violations" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "violations_creator_id_month_index" ON "violations" USING btree ("creator_id","month");--> statement-breakpoint
CREATE INDEX "transactions_agency_id_created_at_sequence_index" ON "transactions" USING btree ("agency_id","created_at","sequence");--> statement-breakpoint
CREATE INDEX "withdrawals_agency_id_status_requested_at_id_index" ON "withdrawals" USING btree ("agency_id","status","requested_at","id");--> statement-breakpoint
CREATE INDEX "withdrawals_creator_id_index" ON "withdrawals" USING btree ("creator_id");