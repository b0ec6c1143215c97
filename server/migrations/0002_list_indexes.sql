DROP INDEX `enrollments_current_week`;--> statement-breakpoint
ALTER TABLE `enrollments` ADD `last_active_on` text;--> statement-breakpoint
ALTER TABLE `enrollments` ADD `last_session_at` integer;--> statement-breakpoint
DROP INDEX `users_role`;--> statement-breakpoint
CREATE INDEX `users_display_name` ON `users` (`id`,`display_name`);--> statement-breakpoint
CREATE INDEX `users_role` ON `users` (`role`,display_name = '',display_name collate nocase,`email`);--> statement-breakpoint
DROP INDEX `week_progress_week`;--> statement-breakpoint
CREATE INDEX `week_progress_week` ON `week_progress` (`week_number`,`closed_at`);--> statement-breakpoint
DROP INDEX `weekly_reviews_unread`;--> statement-breakpoint
CREATE INDEX `weekly_reviews_unread` ON `weekly_reviews` (`student_id`) WHERE "weekly_reviews"."read_at" is null;--> statement-breakpoint
DROP INDEX `sessions_trainer`;--> statement-breakpoint
CREATE INDEX `sessions_trainer` ON `sessions` (`trainer_id`,`starts_at`,`cancelled_at`);--> statement-breakpoint
ALTER TABLE `trainer_profiles` ADD `active_student_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX `trainer_profiles_load` ON `trainer_profiles` (`accepting_students`,`active_student_count`);--> statement-breakpoint
UPDATE `enrollments` SET
	`last_active_on` = (SELECT max(`date`) FROM `activity_dates` WHERE `student_id` = `enrollments`.`student_id`),
	`last_session_at` = (SELECT max(`starts_at`) FROM `sessions` WHERE `student_id` = `enrollments`.`student_id` AND `cancelled_at` IS NULL);--> statement-breakpoint
UPDATE `trainer_profiles` SET
	`active_student_count` = (SELECT count(*) FROM `enrollments` WHERE `trainer_id` = `trainer_profiles`.`trainer_id` AND `status` = 'active');
