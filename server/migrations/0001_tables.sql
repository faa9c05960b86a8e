CREATE TABLE "codes" (
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "codes_user_id_purpose_pk" PRIMARY KEY("user_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_confirmed_at" timestamp (3) with time zone,
	"password_hash" text,
	"google_subject" text,
	"role" text DEFAULT 'member' NOT NULL,
	"display_name" text NOT NULL,
	"name_words" "tsvector" NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"avatar_key" uuid,
	"device_language" text NOT NULL,
	"geohash5" text,
	"follower_count" integer DEFAULT 0 NOT NULL,
	"following_count" integer DEFAULT 0 NOT NULL,
	"last_active_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"activity_read_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_google_subject_unique" UNIQUE("google_subject")
);
--> statement-breakpoint
CREATE TABLE "agent_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"action" text NOT NULL,
	"agent_id" uuid,
	"member_id" uuid,
	"photo_id" uuid,
	"comment_id" uuid,
	"reason" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_cases" (
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "moderation_cases_target_type_target_id_pk" PRIMARY KEY("target_type","target_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"removed_text" text NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reports_target_type_target_id_reporter_id_pk" PRIMARY KEY("target_type","target_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "support_messages" (
	"id" uuid NOT NULL,
	"thread_id" uuid NOT NULL,
	"from" text NOT NULL,
	"text" text NOT NULL,
	"attachment_key" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "support_messages_thread_id_id_pk" PRIMARY KEY("thread_id","id")
);
--> statement-breakpoint
CREATE TABLE "support_threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"status_changed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"language" text NOT NULL,
	"words" "tsvector" NOT NULL,
	"has_unread_reply" boolean DEFAULT false NOT NULL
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
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "cheers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_id" uuid NOT NULL,
	"workout_title" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"photo_id" uuid NOT NULL,
	"photo_author_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"state" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id"),
	CONSTRAINT "follows_another_member" CHECK ("follows"."follower_id" <> "follows"."followee_id")
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"photo_id" uuid NOT NULL,
	"photo_author_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "likes_photo_id_user_id_pk" PRIMARY KEY("photo_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"media_key" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"placeholder_color" text NOT NULL,
	"caption" text NOT NULL,
	"audience" text NOT NULL,
	"state" text DEFAULT 'visible' NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"like_tier" smallint GENERATED ALWAYS AS (length(ltrim(like_count::bit(32)::text, '0'))) STORED NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "photos_media_key_unique" UNIQUE("media_key")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"key" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"usage" text DEFAULT 'unattached' NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"placeholder_color" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "custom_exercises" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"body" jsonb,
	"edit_ids" uuid[] NOT NULL,
	CONSTRAINT "custom_exercises_user_id_id_pk" PRIMARY KEY("user_id","id")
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
CREATE TABLE "shares" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"body" jsonb,
	"edit_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "shares_user_id_id_pk" PRIMARY KEY("user_id","id")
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
ALTER TABLE "codes" ADD CONSTRAINT "codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_actions" ADD CONSTRAINT "agent_actions_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_actions" ADD CONSTRAINT "agent_actions_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_actions" ADD CONSTRAINT "agent_actions_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_actions" ADD CONSTRAINT "agent_actions_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD CONSTRAINT "moderation_cases_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_thread_id_users_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_threads" ADD CONSTRAINT "support_threads_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheers" ADD CONSTRAINT "cheers_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_exercises" ADD CONSTRAINT "custom_exercises_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revision_counters" ADD CONSTRAINT "revision_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settings" ADD CONSTRAINT "settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_ins_by_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_by_creation" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_by_name" ON "users" USING gin ("name_words");--> statement-breakpoint
CREATE INDEX "users_by_cell" ON "users" USING btree ("geohash5","last_active_at","id") WHERE "users"."geohash5" is not null;--> statement-breakpoint
CREATE INDEX "users_by_activity" ON "users" USING btree ("last_active_at","id") WHERE "users"."geohash5" is not null;--> statement-breakpoint
CREATE INDEX "users_suspended" ON "users" USING btree ("created_at","id") WHERE "users"."suspended_at" is not null;--> statement-breakpoint
CREATE INDEX "agent_actions_by_time" ON "agent_actions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "agent_actions_by_agent" ON "agent_actions" USING btree ("agent_id");--> statement-breakpoint
CREATE INDEX "agent_actions_by_member" ON "agent_actions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "agent_actions_by_photo" ON "agent_actions" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "agent_actions_by_comment" ON "agent_actions" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "moderation_cases_by_age" ON "moderation_cases" USING btree ("created_at","target_id");--> statement-breakpoint
CREATE INDEX "moderation_cases_by_author" ON "moderation_cases" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "notices_by_recipient" ON "notices" USING btree ("recipient_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_by_author" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "support_messages_by_time" ON "support_messages" USING btree ("thread_id","created_at","id");--> statement-breakpoint
CREATE INDEX "support_threads_by_word" ON "support_threads" USING gin ("words");--> statement-breakpoint
CREATE INDEX "support_threads_by_status" ON "support_threads" USING btree ("status","status_changed_at","id");--> statement-breakpoint
CREATE INDEX "support_threads_by_language" ON "support_threads" USING btree ("status","language","status_changed_at","id");--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "cheers_by_recipient" ON "cheers" USING btree ("recipient_id","created_at");--> statement-breakpoint
CREATE INDEX "comments_by_photo" ON "comments" USING btree ("photo_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_by_author" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "comments_by_recipient" ON "comments" USING btree ("photo_author_id","created_at");--> statement-breakpoint
CREATE INDEX "follows_by_followee" ON "follows" USING btree ("followee_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "follows_by_follower" ON "follows" USING btree ("follower_id","created_at","followee_id");--> statement-breakpoint
CREATE INDEX "likes_by_user" ON "likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "likes_by_recipient" ON "likes" USING btree ("photo_author_id","created_at");--> statement-breakpoint
CREATE INDEX "photos_by_author" ON "photos" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "photos_by_tier" ON "photos" USING btree ("like_tier","created_at","id") WHERE "photos"."state" = 'visible' and "photos"."audience" = 'everyone';--> statement-breakpoint
CREATE INDEX "uploads_by_owner" ON "uploads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "uploads_unused" ON "uploads" USING btree ("usage","created_at") WHERE "uploads"."usage" in ('unattached', 'discarded');--> statement-breakpoint
CREATE INDEX "custom_exercises_user_id_revision_index" ON "custom_exercises" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "plans_user_id_revision_index" ON "plans" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_user_id_revision_index" ON "sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "settings_user_id_revision_index" ON "settings" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "shares_user_id_revision_index" ON "shares" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "shares_by_link" ON "shares" USING btree ("id","created_at");--> statement-breakpoint
CREATE INDEX "workouts_user_id_revision_index" ON "workouts" USING btree ("user_id","revision");