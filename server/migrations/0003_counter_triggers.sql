-- Counters change in the transaction of their rows, also when a purge cascades.
-- The triggers run once per statement, so deleting many rows updates each counter once.

create function update_like_counts() returns trigger language plpgsql as $$
begin
  update photos set like_count = like_count + changed.row_count * tg_argv[0]::integer
  from (select photo_id, count(*) as row_count from changed_rows group by photo_id) as changed
  where id = changed.photo_id;
  return null;
end $$;
--> statement-breakpoint
create trigger count_inserted after insert on likes referencing new table as changed_rows
for each statement execute function update_like_counts('1');
create trigger count_deleted after delete on likes referencing old table as changed_rows
for each statement execute function update_like_counts('-1');
--> statement-breakpoint
create function update_comment_counts() returns trigger language plpgsql as $$
begin
  update photos set comment_count = comment_count + changed.row_count * tg_argv[0]::integer
  from (select photo_id, count(*) as row_count from changed_rows where state = 'visible' group by photo_id) as changed
  where id = changed.photo_id;
  return null;
end $$;
--> statement-breakpoint
create trigger count_inserted after insert on comments referencing new table as changed_rows
for each statement execute function update_comment_counts('1');
create trigger count_deleted after delete on comments referencing old table as changed_rows
for each statement execute function update_comment_counts('-1');
create trigger count_new_state after update on comments referencing new table as changed_rows
for each statement execute function update_comment_counts('1');
create trigger count_old_state after update on comments referencing old table as changed_rows
for each statement execute function update_comment_counts('-1');
--> statement-breakpoint
create function update_follow_counts() returns trigger language plpgsql as $$
begin
  update users set follower_count = follower_count + changed.row_count * tg_argv[0]::integer
  from (select followee_id, count(*) as row_count from changed_rows group by followee_id) as changed
  where id = changed.followee_id;
  update users set following_count = following_count + changed.row_count * tg_argv[0]::integer
  from (select follower_id, count(*) as row_count from changed_rows group by follower_id) as changed
  where id = changed.follower_id;
  return null;
end $$;
--> statement-breakpoint
create trigger count_inserted after insert on follows referencing new table as changed_rows
for each statement execute function update_follow_counts('1');
create trigger count_deleted after delete on follows referencing old table as changed_rows
for each statement execute function update_follow_counts('-1');
