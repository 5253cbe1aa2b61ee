CREATE TABLE `pending_file_deletions` (
	`path` text PRIMARY KEY NOT NULL,
	`reason` text NOT NULL,
	CONSTRAINT "pending_file_deletions_reason" CHECK("pending_file_deletions"."reason" in ('uncommitted', 'obsolete'))
);
--> statement-breakpoint
CREATE TABLE `checked_parts` (
	`part_id` text PRIMARY KEY NOT NULL,
	`guide_run_id` text NOT NULL,
	FOREIGN KEY (`part_id`) REFERENCES `parts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`guide_run_id`) REFERENCES `guide_runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `checked_parts_guide_run_id` ON `checked_parts` (`guide_run_id`);--> statement-breakpoint
CREATE TABLE `completed_steps` (
	`state_id` text PRIMARY KEY NOT NULL,
	`guide_run_id` text NOT NULL,
	`completed_at` integer NOT NULL,
	FOREIGN KEY (`state_id`) REFERENCES `states`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`guide_run_id`) REFERENCES `guide_runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `completed_steps_guide_run_id` ON `completed_steps` (`guide_run_id`,`completed_at`);--> statement-breakpoint
CREATE TABLE `guide_runs` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`order` text NOT NULL,
	`started_at` integer,
	`run_count` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "guide_runs_order" CHECK("guide_runs"."order" in ('forward', 'reverse')),
	CONSTRAINT "guide_runs_run_count" CHECK("guide_runs"."run_count" >= 1)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `guide_runs_project_id_unique` ON `guide_runs` (`project_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`path` text NOT NULL,
	`thumbnail_path` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`sha256` text NOT NULL,
	`bytes` integer NOT NULL,
	`thumbnail_bytes` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "photos_width" CHECK("photos"."width" between 1 and 4096),
	CONSTRAINT "photos_height" CHECK("photos"."height" between 1 and 4096)
);
--> statement-breakpoint
CREATE INDEX `photos_project_id_bytes` ON `photos` (`project_id`,`bytes`,`thumbnail_bytes`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`description` text,
	`direction` text NOT NULL,
	`cover_photo_id` text,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`last_opened_at` integer NOT NULL,
	`last_exported_at` integer,
	FOREIGN KEY (`cover_photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "projects_title" CHECK(length("projects"."title") between 1 and 80),
	CONSTRAINT "projects_description" CHECK(length("projects"."description") between 1 and 10000),
	CONSTRAINT "projects_direction" CHECK("projects"."direction" in ('teardown', 'build'))
);
--> statement-breakpoint
CREATE INDEX `projects_last_opened_at` ON `projects` (`last_opened_at`);--> statement-breakpoint
CREATE INDEX `projects_cover_photo_id` ON `projects` (`cover_photo_id`);--> statement-breakpoint
CREATE TABLE `markup` (
	`id` text PRIMARY KEY NOT NULL,
	`photo_id` text NOT NULL,
	`kind` text NOT NULL,
	`color` text NOT NULL,
	`x1` real NOT NULL,
	`y1` real NOT NULL,
	`x2` real NOT NULL,
	`y2` real NOT NULL,
	`pin_number` integer,
	`part_id` text,
	`z` integer NOT NULL,
	FOREIGN KEY (`photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`part_id`) REFERENCES `parts`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "markup_kind" CHECK("markup"."kind" in ('arrow', 'circle', 'pin')),
	CONSTRAINT "markup_color" CHECK("markup"."color" in ('red', 'orange', 'yellow', 'green', 'blue', 'white')),
	CONSTRAINT "markup_x1" CHECK("markup"."x1" between 0 and 1),
	CONSTRAINT "markup_y1" CHECK("markup"."y1" between 0 and 1),
	CONSTRAINT "markup_x2" CHECK("markup"."x2" between 0 and 1),
	CONSTRAINT "markup_y2" CHECK("markup"."y2" between 0 and 1),
	CONSTRAINT "markup_pin_number" CHECK(("markup"."kind" = 'pin') = ("markup"."pin_number" is not null)),
	CONSTRAINT "markup_part_link" CHECK("markup"."kind" = 'pin' or "markup"."part_id" is null)
);
--> statement-breakpoint
CREATE INDEX `markup_photo_id_z` ON `markup` (`photo_id`,`z`);--> statement-breakpoint
CREATE INDEX `markup_part_id` ON `markup` (`part_id`);--> statement-breakpoint
CREATE TABLE `parts` (
	`id` text PRIMARY KEY NOT NULL,
	`state_id` text NOT NULL,
	`position` integer NOT NULL,
	`name` text NOT NULL,
	`quantity` integer NOT NULL,
	`note` text,
	`search_text` text NOT NULL,
	FOREIGN KEY (`state_id`) REFERENCES `states`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "parts_name" CHECK(length("parts"."name") between 1 and 60),
	CONSTRAINT "parts_quantity" CHECK("parts"."quantity" between 1 and 999),
	CONSTRAINT "parts_note" CHECK(length("parts"."note") between 1 and 10000)
);
--> statement-breakpoint
CREATE INDEX `parts_state_id_position` ON `parts` (`state_id`,`position`);--> statement-breakpoint
CREATE TABLE `states` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`position` integer NOT NULL,
	`change_note` text,
	`container_label` text,
	`primary_photo_id` text NOT NULL,
	`detail1_photo_id` text,
	`detail2_photo_id` text,
	`tray_photo_id` text,
	`source_video_id` text,
	`source_time_ms` integer,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`primary_photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`detail1_photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`detail2_photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`tray_photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`source_video_id`) REFERENCES `video_sources`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "states_position" CHECK("states"."position" >= 0),
	CONSTRAINT "states_change_note" CHECK(length("states"."change_note") between 1 and 10000),
	CONSTRAINT "states_container_label" CHECK(length("states"."container_label") between 1 and 30)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `states_primary_photo_id_unique` ON `states` (`primary_photo_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `states_detail1_photo_id_unique` ON `states` (`detail1_photo_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `states_detail2_photo_id_unique` ON `states` (`detail2_photo_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `states_tray_photo_id_unique` ON `states` (`tray_photo_id`);--> statement-breakpoint
CREATE INDEX `states_source_video_id` ON `states` (`source_video_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `states_project_id_position` ON `states` (`project_id`,`position`);--> statement-breakpoint
CREATE TABLE `marker_suggestions` (
	`draft_id` text NOT NULL,
	`time_ms` integer NOT NULL,
	`intervals` text NOT NULL,
	PRIMARY KEY(`draft_id`, `time_ms`),
	FOREIGN KEY (`draft_id`) REFERENCES `review_drafts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `markers` (
	`id` text PRIMARY KEY NOT NULL,
	`draft_id` text NOT NULL,
	`segment_id` text NOT NULL,
	`offset_ms` integer NOT NULL,
	`uses_exact_frame` integer DEFAULT false NOT NULL,
	`sharpest_delta_ms` integer,
	FOREIGN KEY (`draft_id`) REFERENCES `review_drafts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`segment_id`) REFERENCES `video_segments`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "markers_offset_ms" CHECK("markers"."offset_ms" >= 0)
);
--> statement-breakpoint
CREATE INDEX `markers_draft_id` ON `markers` (`draft_id`);--> statement-breakpoint
CREATE INDEX `markers_segment_id` ON `markers` (`segment_id`);--> statement-breakpoint
CREATE TABLE `review_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`video_source_id` text NOT NULL,
	`sharpen` integer NOT NULL,
	`status` text NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`video_source_id`) REFERENCES `video_sources`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "review_drafts_status" CHECK("review_drafts"."status" in ('open', 'extracted'))
);
--> statement-breakpoint
CREATE INDEX `review_drafts_video_source_id` ON `review_drafts` (`video_source_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `review_drafts_open_video_source_id` ON `review_drafts` (`video_source_id`) WHERE "review_drafts"."status" = 'open';--> statement-breakpoint
CREATE TABLE `video_segments` (
	`id` text PRIMARY KEY NOT NULL,
	`video_source_id` text NOT NULL,
	`position` integer NOT NULL,
	`status` text NOT NULL,
	`path` text NOT NULL,
	`cache_path` text,
	`clock_duration_ms` integer,
	`duration_ms` integer NOT NULL,
	`frame_rate` real,
	`aspect_ratio` real DEFAULT 1 NOT NULL,
	`bytes` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`video_source_id`) REFERENCES `video_sources`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "video_segments_status" CHECK("video_segments"."status" in ('pending', 'playable', 'unplayable'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `video_segments_source_position` ON `video_segments` (`video_source_id`,`position`);--> statement-breakpoint
CREATE TABLE `video_sources` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`duration_ms` integer NOT NULL,
	`has_audio` integer NOT NULL,
	`origin` text NOT NULL,
	`rotation_degrees` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "video_sources_origin" CHECK("video_sources"."origin" in ('recorded', 'imported'))
);
--> statement-breakpoint
CREATE INDEX `video_sources_project_id` ON `video_sources` (`project_id`);