ALTER TABLE `books` ADD `edit_ids` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `note_images` ADD `original_id` text;--> statement-breakpoint
ALTER TABLE `note_images` ADD `edit_ids` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `notes` ADD `excerpt_conflicting_texts` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `notes` ADD `thought_conflicting_texts` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `notes` ADD `export_times_by_book_id` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `notes` ADD `edit_ids` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `notes` ADD `merged_notes` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `notes` ADD `removed_image_keys` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `is_search_text_outdated` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `pending_appends` ADD `note_end_offsets` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `pending_appends` ADD `book_id` text;--> statement-breakpoint
UPDATE `settings` SET `is_search_text_outdated` = true;--> statement-breakpoint
ALTER TABLE `settings` DROP COLUMN `pending_capture_book_id`;
