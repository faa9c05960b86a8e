create function list_prefixes(words tsvector) returns text[] language sql immutable parallel safe
return array(
  select left(word, prefix_length)
  from unnest(tsvector_to_array(words)) as word, generate_series(1, char_length(word)) as prefix_length
);
--> statement-breakpoint
DROP INDEX "users_by_name";--> statement-breakpoint
DROP INDEX "likes_by_user";--> statement-breakpoint
ALTER TABLE "likes" DROP CONSTRAINT "likes_photo_id_user_id_pk";--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_photo_id_pk" PRIMARY KEY("user_id","photo_id");--> statement-breakpoint
CREATE INDEX "users_by_name_prefix" ON "users" USING gin (list_prefixes("name_words"));--> statement-breakpoint
CREATE INDEX "likes_by_photo" ON "likes" USING btree ("photo_id");