CREATE TABLE "revision_history" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "revision_history_user_id_revision_pk" PRIMARY KEY("user_id","revision")
);
--> statement-breakpoint
ALTER TABLE "body_weights" ADD COLUMN "version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "custom_exercises" ADD COLUMN "version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "settings" ADD COLUMN "version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "revision_history" ADD CONSTRAINT "revision_history_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
UPDATE "body_weights" SET "version" = "revision";--> statement-breakpoint
UPDATE "custom_exercises" SET "version" = "revision";--> statement-breakpoint
UPDATE "plans" SET "version" = "revision";--> statement-breakpoint
UPDATE "sessions" SET "version" = "revision";--> statement-breakpoint
UPDATE "settings" SET "version" = "revision";--> statement-breakpoint
UPDATE "shares" SET "version" = "revision";--> statement-breakpoint
UPDATE "workouts" SET "version" = "revision";--> statement-breakpoint
INSERT INTO "revision_history" SELECT "user_id", "revision" FROM "revision_counters";
