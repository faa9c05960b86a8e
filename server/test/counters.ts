/** Returns the photos and users whose counters differ from their rows. */
export function findWrongCounters(server) {
  return server.runSql(`
    select id from photos
    where like_count <> (select count(*) from likes where photo_id = photos.id)
      or comment_count <> (select count(*) from comments where photo_id = photos.id and state = 'visible' and not is_withheld)
    union all
    select id from users
    where follower_count <> (select count(*) from follows where followee_id = users.id)
      or following_count <> (select count(*) from follows where follower_id = users.id)`);
}
