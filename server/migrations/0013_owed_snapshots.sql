CREATE TABLE "owed_snapshots" (
	"agency_id" uuid PRIMARY KEY NOT NULL,
	"owed_idr" bigint NOT NULL,
	"recap_versions" text NOT NULL,
	"last_sequence" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "owed_snapshots" ADD CONSTRAINT "owed_snapshots_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "transactions_creator_payments_index" ON "transactions" USING btree ("agency_id","sequence") WHERE "transactions"."type" in ('withdrawal', 'bonus_payout', 'withdrawal_reversal');