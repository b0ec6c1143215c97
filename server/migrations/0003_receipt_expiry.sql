ALTER TABLE `dhikr_counts` ADD `is_final` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `sync_receipts` ADD `dhikr_date` text;--> statement-breakpoint
CREATE INDEX `sync_receipts_dhikr_date` ON `sync_receipts` (`student_id`,`dhikr_date`) WHERE "sync_receipts"."dhikr_date" is not null;