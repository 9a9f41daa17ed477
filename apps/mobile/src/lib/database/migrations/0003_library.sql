ALTER TABLE `books` ADD `directory_file_name` text;--> statement-breakpoint
ALTER TABLE `notes` ADD `is_starred` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `notes_appendable_index` ON `notes` (`book_id`,`id`) WHERE last_exported_at is null and (excerpt_status <> 'failed' or excerpt_text <> '') and (thought_status <> 'failed' or thought_text <> '') and (coalesce(excerpt_draft, thought_draft) is not null or excerpt_text || thought_text glob '*[^' || char(1, 45, 32, 127, 133, 160, 5760, 8192, 45, 8202, 8232, 8233, 8239, 8287, 12288, 65279) || ']*');--> statement-breakpoint
CREATE INDEX `notes_starred_index` ON `notes` (`book_id`) WHERE is_starred;--> statement-breakpoint
CREATE INDEX `notes_excerpt_index` ON `notes` (`id`,`created_at`) WHERE trim(excerpt_text, char(9, 10, 13, 32, 160, 12288)) <> '';--> statement-breakpoint
CREATE INDEX `notes_failed_index` ON `notes` (`book_id`) WHERE (excerpt_status = 'failed' or thought_status = 'failed');--> statement-breakpoint
CREATE INDEX `notes_flagged_index` ON `notes` (`book_id`,`page`,`created_at`) WHERE instr(excerpt_recognitions || thought_recognitions, '"alternatives":{"');--> statement-breakpoint
ALTER TABLE `settings` ADD `vault_directory` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `shelf_order` text DEFAULT 'activity' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `note_view` text DEFAULT 'list' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `is_daily_note_hidden` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `daily_note_id` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `daily_note_date` text;--> statement-breakpoint
ALTER TABLE `vault_files` ADD `is_in_directory` integer DEFAULT false NOT NULL;