CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"device_language" text NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "catalog_state" (
	"version" bigint NOT NULL,
	"snapshot_version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exercises" (
	"id" text PRIMARY KEY NOT NULL,
	"names" jsonb NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"instructions" jsonb NOT NULL,
	"common_mistake" jsonb NOT NULL,
	"primary_muscle" text NOT NULL,
	"secondary_muscles" text[] DEFAULT '{}' NOT NULL,
	"equipment" text NOT NULL,
	"needs" text[] DEFAULT '{}' NOT NULL,
	"difficulty" integer NOT NULL,
	"movement_pattern" text NOT NULL,
	"weight_mode" text NOT NULL,
	"is_per_side" boolean DEFAULT false NOT NULL,
	"measure" text NOT NULL,
	"video_url" text NOT NULL,
	"thumb_url" text NOT NULL,
	"video_seconds" integer NOT NULL,
	"video_bytes" integer NOT NULL,
	"is_retired" boolean DEFAULT false NOT NULL,
	"editor_changes" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "id_is_slug" CHECK ("exercises"."id" ~ '^[a-z0-9_-]{1,64}$'),
	CONSTRAINT "names_in_every_language" CHECK (is_localized_text("exercises"."names", 100)),
	CONSTRAINT "aliases_not_blank" CHECK (is_text_list(to_jsonb("exercises"."aliases"), 0, 100)),
	CONSTRAINT "three_to_six_steps_in_every_language" CHECK (is_localized_steps("exercises"."instructions")),
	CONSTRAINT "common_mistake_in_every_language" CHECK (is_localized_text("exercises"."common_mistake", 500)),
	CONSTRAINT "primary_muscle_known" CHECK ("exercises"."primary_muscle" = any(array['chest', 'back', 'shoulders', 'biceps', 'triceps', 'abs', 'glutes', 'quads', 'hamstrings', 'calves', 'full_body'])),
	CONSTRAINT "secondary_muscles_known" CHECK ("exercises"."secondary_muscles" <@ array_remove(array['chest', 'back', 'shoulders', 'biceps', 'triceps', 'abs', 'glutes', 'quads', 'hamstrings', 'calves', 'full_body'], "exercises"."primary_muscle")),
	CONSTRAINT "equipment_known" CHECK ("exercises"."equipment" = any(array['none', 'dumbbell', 'barbell', 'kettlebell', 'band', 'machine', 'bench', 'ball'])),
	CONSTRAINT "needs_known" CHECK ("exercises"."needs" <@ array['dumbbell', 'barbell', 'kettlebell', 'band', 'machine', 'cable', 'bench', 'box', 'stability_ball', 'medicine_ball', 'rack', 'pull_up_bar', 'dip_bars', 'jump_rope']),
	CONSTRAINT "difficulty_1_to_3" CHECK ("exercises"."difficulty" between 1 and 3),
	CONSTRAINT "movement_pattern_known" CHECK ("exercises"."movement_pattern" = any(array['squat', 'hinge', 'lunge', 'hip_extension', 'horizontal_push', 'vertical_push', 'horizontal_pull', 'vertical_pull', 'isolation', 'core_flexion', 'core_stability', 'rotation', 'cardio', 'mobility', 'stretch'])),
	CONSTRAINT "weight_mode_known" CHECK ("exercises"."weight_mode" = any(array['total', 'each_hand', 'added', 'assistance', 'none'])),
	CONSTRAINT "measure_known" CHECK ("exercises"."measure" = any(array['reps', 'duration'])),
	CONSTRAINT "video_url_is_media_path_or_https" CHECK ("exercises"."video_url" ~ '^(/media/|https://)[!-~]+$'),
	CONSTRAINT "thumb_url_is_media_path_or_https" CHECK ("exercises"."thumb_url" ~ '^(/media/|https://)[!-~]+$'),
	CONSTRAINT "video_size_positive" CHECK ("exercises"."video_seconds" > 0 and "exercises"."video_bytes" > 0)
);
--> statement-breakpoint
CREATE TABLE "ready_made_workouts" (
	"id" text PRIMARY KEY NOT NULL,
	"goal" text NOT NULL,
	"titles" jsonb NOT NULL,
	"descriptions" jsonb NOT NULL,
	"items" jsonb NOT NULL,
	"editor_changes" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "ready_made_workouts_goal_unique" UNIQUE("goal"),
	CONSTRAINT "id_is_slug" CHECK ("ready_made_workouts"."id" ~ '^[a-z0-9_-]{1,64}$'),
	CONSTRAINT "goal_known" CHECK ("ready_made_workouts"."goal" = any(array['beginner', 'strength', 'toning', 'fat_loss', 'core', 'endurance', 'flexibility'])),
	CONSTRAINT "titles_in_every_language" CHECK (is_localized_text("ready_made_workouts"."titles", 60)),
	CONSTRAINT "descriptions_in_every_language" CHECK (is_localized_text("ready_made_workouts"."descriptions", 500)),
	CONSTRAINT "items_within_limits" CHECK (are_valid_workout_items("ready_made_workouts"."items"))
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"body" jsonb,
	"edit_ids" uuid[] NOT NULL,
	CONSTRAINT "plans_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "revision_counters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"body" jsonb,
	"edit_ids" uuid[] NOT NULL,
	CONSTRAINT "sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"body" jsonb,
	"edit_ids" uuid[] NOT NULL,
	CONSTRAINT "settings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"body" jsonb,
	"edit_ids" uuid[] NOT NULL,
	CONSTRAINT "workouts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revision_counters" ADD CONSTRAINT "revision_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settings" ADD CONSTRAINT "settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "plans_user_id_revision_index" ON "plans" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_user_id_revision_index" ON "sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "settings_user_id_revision_index" ON "settings" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "workouts_user_id_revision_index" ON "workouts" USING btree ("user_id","revision");