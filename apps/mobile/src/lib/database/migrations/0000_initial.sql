CREATE TABLE `books` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`author` text,
	`cover_kind` text NOT NULL,
	`preset_cover_id` integer,
	`custom_cover_uri` text,
	`external_id` text,
	`vault_file_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`vault_file_id`) REFERENCES `vault_files`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `books_vault_file_index` ON `books` (`vault_file_id`);--> statement-breakpoint
CREATE TABLE `note_images` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`local_uri` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`order` integer NOT NULL,
	`mask_uri` text,
	`detected_boxes` text DEFAULT '[]' NOT NULL,
	`mask_selection` text,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `note_images_note_index` ON `note_images` (`note_id`,`order`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`page` integer,
	`page_source` text,
	`tags` text DEFAULT '[]' NOT NULL,
	`excerpt_text` text DEFAULT '' NOT NULL,
	`excerpt_status` text DEFAULT 'pending' NOT NULL,
	`excerpt_saved_at` text,
	`excerpt_draft` text,
	`excerpt_suggestion` text,
	`is_excerpt_edited` integer DEFAULT false NOT NULL,
	`is_excerpt_result_empty` integer DEFAULT false NOT NULL,
	`thought_text` text DEFAULT '' NOT NULL,
	`thought_status` text DEFAULT 'pending' NOT NULL,
	`thought_saved_at` text,
	`thought_draft` text,
	`thought_suggestion` text,
	`is_thought_edited` integer DEFAULT false NOT NULL,
	`is_thought_result_empty` integer DEFAULT false NOT NULL,
	`search_text` text DEFAULT '' NOT NULL,
	`last_exported_at` text,
	`is_changed_since_export` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `notes_book_created_index` ON `notes` (`book_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `notes_book_updated_index` ON `notes` (`book_id`,`updated_at`);--> statement-breakpoint
CREATE TABLE `recognition_jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`kind` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`next_run_at` text NOT NULL,
	`status` text NOT NULL,
	`failure_reason` text,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `recognition_jobs_note_kind_index` ON `recognition_jobs` (`note_id`,`kind`);--> statement-breakpoint
CREATE INDEX `recognition_jobs_due_index` ON `recognition_jobs` (`status`,`next_run_at`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`install_id` text NOT NULL,
	`database_created_at` text NOT NULL,
	`consent_given` integer DEFAULT false NOT NULL,
	`consent_server_url` text,
	`server_url` text,
	`is_server_notice_shown` integer DEFAULT false NOT NULL,
	`handwriting_lang` text DEFAULT 'mixed' NOT NULL,
	`default_vault_file_id` text,
	`theme` text DEFAULT 'system' NOT NULL,
	`language` text DEFAULT 'system' NOT NULL,
	`last_backup_at` text,
	`pending_capture_book_id` text,
	FOREIGN KEY (`default_vault_file_id`) REFERENCES `vault_files`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `pending_appends` (
	`id` text PRIMARY KEY NOT NULL,
	`display_name` text NOT NULL,
	`byte_offset` integer NOT NULL,
	`text` text NOT NULL,
	`note_ids` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vault_files` (
	`id` text PRIMARY KEY NOT NULL,
	`display_name` text NOT NULL,
	`bookmark` text NOT NULL,
	`last_write_at` text,
	`last_error` text
);
