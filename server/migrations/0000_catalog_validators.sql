-- Each function returns false, never null, for missing input, because a CHECK constraint accepts null.

create function list_languages() returns setof text language sql immutable
begin atomic
  select unnest(array['en', 'fr', 'de', 'it', 'ru', 'zh-Hans', 'es']);
end;
--> statement-breakpoint
create function is_text(value jsonb, max_length integer) returns boolean language sql immutable
return coalesce(jsonb_typeof(value) = 'string' and value #>> '{}' ~ '\S' and length(value #>> '{}') <= max_length, false);
--> statement-breakpoint
create function is_text_list(value jsonb, min_count integer, max_count integer) returns boolean language sql immutable
return case
  when jsonb_typeof(value) = 'array' then
    jsonb_array_length(value) between min_count and max_count
    and not exists (select from jsonb_array_elements(value) as list(entry) where not is_text(entry, 500))
  else false
end;
--> statement-breakpoint
create function is_integer_between(value jsonb, min_value integer, max_value integer) returns boolean language sql immutable
return case when value::text ~ '^\d{1,9}$' then value::integer between min_value and max_value else false end;
--> statement-breakpoint
create function is_localized_text(value jsonb, max_length integer) returns boolean language sql immutable
return (select bool_and(is_text(value -> language_tag, max_length)) from list_languages() as language_tag);
--> statement-breakpoint
create function is_localized_steps(value jsonb) returns boolean language sql immutable
return (select bool_and(is_text_list(value -> language_tag, 3, 6)) from list_languages() as language_tag);
--> statement-breakpoint
create function is_valid_workout_item(item jsonb) returns boolean language sql immutable
return is_text(item -> 'exerciseId', 64)
  and is_integer_between(item -> 'sets', 1, 10)
  and is_integer_between(item -> 'restSec', 0, 300)
  and case
    when item ? 'reps' then is_integer_between(item -> 'reps', 1, 100) and not item ? 'durationSec'
    else is_integer_between(item -> 'durationSec', 5, 600)
  end;
--> statement-breakpoint
create function are_valid_workout_items(items jsonb) returns boolean language sql immutable
return case
  when jsonb_typeof(items) = 'array' then
    jsonb_array_length(items) between 1 and 40
    and not exists (select from jsonb_array_elements(items) as list(item) where not is_valid_workout_item(item))
  else false
end;
