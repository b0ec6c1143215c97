DROP INDEX `users_display_name`;--> statement-breakpoint
DROP INDEX `enrollments_trainer`;--> statement-breakpoint
ALTER TABLE `enrollments` ADD `sort_name` text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX `enrollments_trainer` ON `enrollments` (`trainer_id`,`sort_name`,`status`,`start_date`,`last_active_on`,`last_session_at`,`student_id`);--> statement-breakpoint
UPDATE `enrollments` SET `sort_name` = (SELECT lower(`display_name`) FROM `users` WHERE `id` = `enrollments`.`student_id`);
