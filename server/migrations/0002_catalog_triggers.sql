insert into catalog_state (version, snapshot_version) values (0, 0);
--> statement-breakpoint
create function is_loading_catalog() returns boolean language sql stable
return coalesce(current_setting('workout.is_loading_catalog', true) = 'on', false);
--> statement-breakpoint
-- Records the columns that an editor changes, and restores them when a catalog is loaded over the row.
create function track_editor_changes() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' and new.id <> old.id then
    raise exception 'The id % cannot change: plans and sessions refer to it', old.id;
  end if;

  if not is_loading_catalog() then
    new.editor_changes := new.editor_changes || (
      select coalesce(jsonb_object_agg(key, value), '{}')
      from jsonb_each(to_jsonb(new) - 'editor_changes' - 'updated_at')
      where value is distinct from to_jsonb(old) -> key
    );
  elsif tg_op = 'UPDATE' then
    new := jsonb_populate_record(new, old.editor_changes);
    new.editor_changes := old.editor_changes;
  end if;
  new.updated_at := now();
  return new;
end $$;
--> statement-breakpoint
-- Runs as its owner, because editors have no privilege on catalog_state.
create function increment_catalog_version() returns trigger language plpgsql security definer
set search_path = public, pg_temp as $$
begin
  update catalog_state set version = greatest(version + 1, (date_part('epoch', now()) * 1000)::bigint);
  return null;
end $$;
--> statement-breakpoint
create function check_ready_made_exercises() returns trigger language plpgsql as $$
declare
  invalid_item record;
begin
  select workout.id as workout_id, item ->> 'exerciseId' as exercise_id into invalid_item
  from ready_made_workouts as workout, jsonb_array_elements(workout.items) as list(item)
  where case tg_table_name when 'exercises' then item ->> 'exerciseId' else workout.id end = new.id
    and not exists (select from exercises where id = item ->> 'exerciseId' and not is_retired);
  if found then
    raise exception 'Ready-made workout % would use exercise %, which is retired or does not exist',
      invalid_item.workout_id, invalid_item.exercise_id;
  end if;
  return null;
end $$;
--> statement-breakpoint
create function refuse_deletion() returns trigger language plpgsql as $$
begin
  raise exception 'Rows of % cannot be deleted: %', tg_table_name, tg_argv[0];
end $$;
--> statement-breakpoint
create trigger track_editor_changes before insert or update on exercises
for each row execute function track_editor_changes();
create trigger increment_catalog_version after insert or update on exercises
for each statement when (not is_loading_catalog()) execute function increment_catalog_version();
create trigger check_ready_made_exercises after update of is_retired on exercises
for each row when (not is_loading_catalog()) execute function check_ready_made_exercises();
create trigger refuse_deletion before delete or truncate on exercises
for each statement execute function refuse_deletion('set is_retired instead');
--> statement-breakpoint
create trigger track_editor_changes before insert or update on ready_made_workouts
for each row execute function track_editor_changes();
create trigger increment_catalog_version after insert or update on ready_made_workouts
for each statement when (not is_loading_catalog()) execute function increment_catalog_version();
create trigger check_ready_made_exercises after insert or update of items on ready_made_workouts
for each row when (not is_loading_catalog()) execute function check_ready_made_exercises();
create trigger refuse_deletion before delete or truncate on ready_made_workouts
for each statement execute function refuse_deletion('each goal has exactly one workout');
--> statement-breakpoint
-- Roles belong to the whole PostgreSQL server, so the operator creates the role and calls this procedure.
create procedure grant_catalog_editing(role_name name) language plpgsql as $$
begin
  execute format('grant select, insert, update on exercises to %I', role_name);
  execute format('grant select, update on ready_made_workouts to %I', role_name);
end $$;
