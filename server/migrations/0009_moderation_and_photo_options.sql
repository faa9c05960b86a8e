DROP INDEX "comments_by_author";--> statement-breakpoint
ALTER TABLE "notices" ALTER COLUMN "reason" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "restored_text" text;--> statement-breakpoint
ALTER TABLE "comments" ADD COLUMN "is_withheld" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "taken_on" text;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "are_comments_off" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "comments_by_author" ON "comments" USING btree ("author_id","created_at");--> statement-breakpoint
-- An earlier decision may have been a Restore.
update reports set restored_text = '' where state = 'resolved';
--> statement-breakpoint
update moderation_cases set reason = (
  select reason from reports
  where (target_type, target_id) = (moderation_cases.target_type, moderation_cases.target_id) and state = 'open'
  order by created_at limit 1);
--> statement-breakpoint
create or replace function update_comment_counts() returns trigger language plpgsql as $$
begin
  update photos set comment_count = comment_count + changed.row_count * tg_argv[0]::integer
  from (
    select photo_id, count(*) as row_count from changed_rows where state = 'visible' and not is_withheld group by photo_id
  ) as changed
  where id = changed.photo_id;
  return null;
end $$;
--> statement-breakpoint
update comments set is_withheld = true
where (author_id, photo_author_id) in (select blocker_id, blocked_id from blocks union select blocked_id, blocker_id from blocks);
--> statement-breakpoint
update comments set is_withheld = true
where author_id <> photo_author_id and author_id in (select id from users where suspended_at is not null);
--> statement-breakpoint
delete from likes
where (user_id, photo_author_id) in (select blocker_id, blocked_id from blocks union select blocked_id, blocker_id from blocks);
