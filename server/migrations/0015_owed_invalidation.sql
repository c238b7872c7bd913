DROP INDEX "transactions_creator_payments_index";--> statement-breakpoint
ALTER TABLE "owed_snapshots" DROP COLUMN "recap_versions";--> statement-breakpoint
ALTER TABLE "owed_snapshots" DROP COLUMN "last_sequence";--> statement-breakpoint
-- Without the dropped columns, a stale row would be read as current. The next read rebuilds it.
DELETE FROM "owed_snapshots";
