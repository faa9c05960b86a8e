CREATE TABLE "retired_links" (
	"id" text PRIMARY KEY NOT NULL
);
