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
ALTER TABLE `settings` DROP COLUMN `pending_capture_book_id`;--> statement-breakpoint
ALTER TABLE `note_images` ADD `quarter_turn_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `note_images` ADD `is_split_requested` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `note_images` ADD `split_id` text;--> statement-breakpoint
ALTER TABLE `note_images` ADD `split_parts` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
CREATE INDEX `note_images_split_index` ON `note_images` (`split_id`);--> statement-breakpoint
ALTER TABLE `notes` ADD `last_page` integer;--> statement-breakpoint
ALTER TABLE `notes` ADD `excerpt_recognitions` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `notes` ADD `excerpt_suggested_recognitions` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `notes` ADD `thought_recognitions` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `notes` ADD `thought_suggested_recognitions` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `notes` ADD `is_page_removed` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `is_note_per_passage` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `notes` ADD `is_join_declined` integer DEFAULT false NOT NULL;
