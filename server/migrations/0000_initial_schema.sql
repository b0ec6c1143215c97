CREATE TABLE `auth_tokens` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `auth_tokens_user` ON `auth_tokens` (`user_id`);--> statement-breakpoint
CREATE TABLE `rate_limits` (
	`key` text PRIMARY KEY NOT NULL,
	`points` integer DEFAULT 0 NOT NULL,
	`expire` integer
);
--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`email` text PRIMARY KEY NOT NULL,
	`code_hash` text NOT NULL,
	`expires_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sign_in_failures` (
	`email` text PRIMARY KEY NOT NULL,
	`failure_count` integer NOT NULL,
	`last_failed_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`role` text,
	`display_name` text DEFAULT '' NOT NULL,
	`is_admin` integer DEFAULT false NOT NULL,
	`timezone` text DEFAULT 'UTC' NOT NULL,
	`hijri_offset` integer DEFAULT 0 NOT NULL,
	`translation_language` text DEFAULT 'en' NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);--> statement-breakpoint
CREATE INDEX `users_role` ON `users` (`role`);--> statement-breakpoint
CREATE TABLE `adhkar` (
	`id` text PRIMARY KEY NOT NULL,
	`position` integer NOT NULL,
	`title` text NOT NULL,
	`occasion` text NOT NULL,
	`arabic` text NOT NULL,
	`transliteration` text NOT NULL,
	`meaning` text NOT NULL,
	`default_target` integer NOT NULL,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `content_versions` (
	`id` integer PRIMARY KEY NOT NULL,
	`version` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `duas` (
	`id` text PRIMARY KEY NOT NULL,
	`position` integer NOT NULL,
	`category` text NOT NULL,
	`title` text NOT NULL,
	`arabic` text NOT NULL,
	`transliteration` text NOT NULL,
	`meaning` text NOT NULL,
	`feminine` text,
	`note` text,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `hadith` (
	`week_number` integer PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`arabic` text NOT NULL,
	`text` text NOT NULL,
	`narrator` text NOT NULL,
	`application` text NOT NULL,
	`source` text NOT NULL,
	FOREIGN KEY (`week_number`) REFERENCES `weeks`(`number`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `practice_items` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`week_number` integer NOT NULL,
	`day_index` integer NOT NULL,
	`position` integer NOT NULL,
	`type` text NOT NULL,
	`label` text NOT NULL,
	`detail` text NOT NULL,
	`minutes` integer NOT NULL,
	`required` integer NOT NULL,
	`ref_id` text,
	`target_count` integer,
	FOREIGN KEY (`week_number`) REFERENCES `weeks`(`number`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `practice_items_week` ON `practice_items` (`week_number`,`day_index`,`position`);--> statement-breakpoint
CREATE TABLE `seerah_chapters` (
	`week_number` integer PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`period` text NOT NULL,
	`paragraphs` text NOT NULL,
	`question` text NOT NULL,
	FOREIGN KEY (`week_number`) REFERENCES `weeks`(`number`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `weeks` (
	`number` integer PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`introduction` text NOT NULL,
	`surah_ids` text NOT NULL,
	`published` integer DEFAULT false NOT NULL,
	`import_hash` text,
	`edited_at` integer
);
--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`sender_id` text,
	`content` text NOT NULL,
	`created_at` integer NOT NULL,
	`delivered_at` integer,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`sender_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `notifications_user` ON `notifications` (`user_id`,`delivered_at`);--> statement-breakpoint
CREATE INDEX `notifications_sender` ON `notifications` (`sender_id`);--> statement-breakpoint
CREATE TABLE `invite_codes` (
	`code` text PRIMARY KEY NOT NULL,
	`student_id` text NOT NULL,
	`expires_at` integer NOT NULL,
	`used_at` integer,
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `invite_codes_student` ON `invite_codes` (`student_id`);--> statement-breakpoint
CREATE TABLE `parent_links` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text NOT NULL,
	`student_id` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`parent_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `parent_links_pair` ON `parent_links` (`parent_id`,`student_id`);--> statement-breakpoint
CREATE INDEX `parent_links_student` ON `parent_links` (`student_id`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`parent_id` text NOT NULL,
	`student_id` text NOT NULL,
	`preset_id` integer NOT NULL,
	`student_date` text NOT NULL,
	`sent_at` integer NOT NULL,
	FOREIGN KEY (`parent_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reminders_daily` ON `reminders` (`parent_id`,`student_id`,`student_date`);--> statement-breakpoint
CREATE INDEX `reminders_student` ON `reminders` (`student_id`);--> statement-breakpoint
CREATE TABLE `check_ins` (
	`student_id` text PRIMARY KEY NOT NULL,
	`answers` text NOT NULL,
	`submitted_at` integer NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `enrollments` (
	`student_id` text PRIMARY KEY NOT NULL,
	`trainer_id` text,
	`start_date` text NOT NULL,
	`current_week` integer NOT NULL,
	`status` text NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`trainer_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `enrollments_trainer` ON `enrollments` (`trainer_id`);--> statement-breakpoint
CREATE INDEX `enrollments_current_week` ON `enrollments` (`current_week`);--> statement-breakpoint
CREATE TABLE `week_progress` (
	`student_id` text NOT NULL,
	`week_number` integer NOT NULL,
	`opened_on` text NOT NULL,
	`closed_at` integer,
	`days_finished` integer DEFAULT 0 NOT NULL,
	PRIMARY KEY(`student_id`, `week_number`),
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`week_number`) REFERENCES `weeks`(`number`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `week_progress_week` ON `week_progress` (`week_number`);--> statement-breakpoint
CREATE TABLE `weekly_reviews` (
	`student_id` text NOT NULL,
	`week_number` integer NOT NULL,
	`answers` text NOT NULL,
	`submitted_at` integer NOT NULL,
	`read_at` integer,
	PRIMARY KEY(`student_id`, `week_number`),
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`week_number`) REFERENCES `weeks`(`number`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `weekly_reviews_unread` ON `weekly_reviews` (`student_id`,`read_at`);--> statement-breakpoint
CREATE TABLE `activity_dates` (
	`student_id` text NOT NULL,
	`date` text NOT NULL,
	PRIMARY KEY(`student_id`, `date`),
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `dhikr_counts` (
	`student_id` text NOT NULL,
	`date` text NOT NULL,
	`dhikr_id` text NOT NULL,
	`count` integer NOT NULL,
	PRIMARY KEY(`student_id`, `date`, `dhikr_id`),
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`dhikr_id`) REFERENCES `adhkar`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `dhikr_targets` (
	`student_id` text NOT NULL,
	`dhikr_id` text NOT NULL,
	`target` integer NOT NULL,
	`occurred_at` integer NOT NULL,
	PRIMARY KEY(`student_id`, `dhikr_id`),
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`dhikr_id`) REFERENCES `adhkar`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `dua_states` (
	`student_id` text NOT NULL,
	`dua_id` text NOT NULL,
	`memorized_on` text,
	`memorized_occurred_at` integer DEFAULT 0 NOT NULL,
	`last_practised_on` text,
	PRIMARY KEY(`student_id`, `dua_id`),
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`dua_id`) REFERENCES `duas`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `hadith_practices` (
	`student_id` text NOT NULL,
	`week_number` integer NOT NULL,
	`date` text NOT NULL,
	PRIMARY KEY(`student_id`, `week_number`),
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`week_number`) REFERENCES `weeks`(`number`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `practice_completions` (
	`student_id` text NOT NULL,
	`practice_item_id` integer NOT NULL,
	`completed` integer NOT NULL,
	`date` text NOT NULL,
	`occurred_at` integer NOT NULL,
	PRIMARY KEY(`student_id`, `practice_item_id`),
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`practice_item_id`) REFERENCES `practice_items`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `practice_completions_date` ON `practice_completions` (`student_id`,`completed`,`date`,`practice_item_id`);--> statement-breakpoint
CREATE INDEX `practice_completions_item` ON `practice_completions` (`practice_item_id`);--> statement-breakpoint
CREATE TABLE `prayer_logs` (
	`student_id` text NOT NULL,
	`date` text NOT NULL,
	`prayer` text NOT NULL,
	`status` text,
	`status_occurred_at` integer DEFAULT 0 NOT NULL,
	`intention` text DEFAULT '' NOT NULL,
	`intention_occurred_at` integer DEFAULT 0 NOT NULL,
	PRIMARY KEY(`student_id`, `date`, `prayer`),
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `seerah_reads` (
	`student_id` text NOT NULL,
	`week_number` integer NOT NULL,
	`date` text NOT NULL,
	PRIMARY KEY(`student_id`, `week_number`),
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`week_number`) REFERENCES `weeks`(`number`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `sunnah_taps` (
	`student_id` text NOT NULL,
	`id` text NOT NULL,
	`date` text NOT NULL,
	`occurred_at` integer NOT NULL,
	PRIMARY KEY(`student_id`, `id`),
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sunnah_taps_date` ON `sunnah_taps` (`student_id`,`date`);--> statement-breakpoint
CREATE TABLE `sync_receipts` (
	`student_id` text NOT NULL,
	`client_id` text NOT NULL,
	PRIMARY KEY(`student_id`, `client_id`),
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `recording_deletions` (
	`student_id` text NOT NULL,
	`recording_id` text NOT NULL,
	PRIMARY KEY(`student_id`, `recording_id`),
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `recordings` (
	`id` text PRIMARY KEY NOT NULL,
	`student_id` text NOT NULL,
	`surah_id` integer NOT NULL,
	`storage_key` text NOT NULL,
	`content_type` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`duration_sec` integer NOT NULL,
	`created_at` integer NOT NULL,
	`shared_at` integer,
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `recordings_storageKey_unique` ON `recordings` (`storage_key`);--> statement-breakpoint
CREATE INDEX `recordings_student` ON `recordings` (`student_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `availability_slots` (
	`id` text PRIMARY KEY NOT NULL,
	`trainer_id` text NOT NULL,
	`starts_at` integer NOT NULL,
	`origin` text NOT NULL,
	`removed` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`trainer_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `availability_slots_start` ON `availability_slots` (`trainer_id`,`starts_at`);--> statement-breakpoint
CREATE TABLE `materials` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`file_name` text NOT NULL,
	`storage_key` text NOT NULL,
	`content_type` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `materials_storageKey_unique` ON `materials` (`storage_key`);--> statement-breakpoint
CREATE INDEX `materials_session` ON `materials` (`session_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`student_id` text NOT NULL,
	`trainer_id` text NOT NULL,
	`slot_id` text,
	`starts_at` integer NOT NULL,
	`join_url` text,
	`cancelled_at` integer,
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`trainer_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`slot_id`) REFERENCES `availability_slots`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_slotId_unique` ON `sessions` (`slot_id`);--> statement-breakpoint
CREATE INDEX `sessions_student` ON `sessions` (`student_id`,`starts_at`);--> statement-breakpoint
CREATE INDEX `sessions_trainer` ON `sessions` (`trainer_id`,`starts_at`);--> statement-breakpoint
CREATE TABLE `weekly_availability` (
	`trainer_id` text NOT NULL,
	`weekday` integer NOT NULL,
	`start_time` text NOT NULL,
	PRIMARY KEY(`trainer_id`, `weekday`, `start_time`),
	FOREIGN KEY (`trainer_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trainer_notes` (
	`student_id` text PRIMARY KEY NOT NULL,
	`trainer_id` text NOT NULL,
	`status` text NOT NULL,
	`note` text NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`trainer_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `trainer_notes_trainer` ON `trainer_notes` (`trainer_id`);--> statement-breakpoint
CREATE TABLE `trainer_profiles` (
	`trainer_id` text PRIMARY KEY NOT NULL,
	`accepting_students` integer NOT NULL,
	`default_join_url` text,
	FOREIGN KEY (`trainer_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
