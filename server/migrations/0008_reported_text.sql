ALTER TABLE "moderation_cases" ADD COLUMN "reported_text" text DEFAULT '' NOT NULL;
--> statement-breakpoint
update moderation_cases set reported_text = coalesce(
  case target_type
    when 'photo' then (select caption from photos where id = target_id)
    when 'comment' then (select text from comments where id = target_id)
    else (select concat_ws(' · ', display_name, nullif(bio, '')) from users where id = target_id)
  end, '');
