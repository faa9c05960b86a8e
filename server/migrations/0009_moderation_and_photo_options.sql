ALTER TABLE "reports" ADD COLUMN "restored_text" text;--> statement-breakpoint
ALTER TABLE "comments" ADD COLUMN "is_blocked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "taken_on" text;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "are_comments_off" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- An earlier decision may have been a Restore.
update reports set restored_text = '' where state = 'resolved';
--> statement-breakpoint
create or replace function update_comment_counts() returns trigger language plpgsql as $$
begin
  update photos set comment_count = comment_count + changed.row_count * tg_argv[0]::integer
  from (
    select photo_id, count(*) as row_count from changed_rows where state = 'visible' and not is_blocked group by photo_id
  ) as changed
  where id = changed.photo_id;
  return null;
end $$;
--> statement-breakpoint
update comments set is_blocked = true
where (author_id, photo_author_id) in (select blocker_id, blocked_id from blocks union select blocked_id, blocker_id from blocks);
