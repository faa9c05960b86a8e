import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { MEDIA_DIRECTORY } from '@workout/catalog/media-manifest';
import type { Audience } from '@workout/core/model/photo';
import sharp from 'sharp';
import { createSampleAccount, type SampleAccount } from './sample-accounts';
import { SAMPLE_MEMBERS, type SampleMember } from './sample-members';
import type { RunningServer } from './start-server';

type Participant = SampleMember & SampleAccount;

export const SAMPLE_SIGN_INS = {
  'mia@example.com': 'training history, photos and followers',
  'leo@example.com': 'a new member',
  'agent@example.com': 'a support agent, for the console',
};

async function uploadStill(member: Participant, exerciseId: string): Promise<string> {
  const size = { width: 768, height: 768 };
  const tint = { input: { create: { ...size, channels: 3, background: member.color } }, blend: 'multiply' } as const;
  return member.uploadImage(
    await sharp(join(MEDIA_DIRECTORY, `${exerciseId}.webp`))
      .resize(size)
      .composite([tint])
      .jpeg()
      .toBuffer(),
  );
}

async function postStill(
  member: Participant,
  exerciseId: string,
  caption: string,
  audience: Audience,
): Promise<string> {
  const id = randomUUID();
  await member.callApi('putPhoto', { id, mediaKey: await uploadStill(member, exerciseId), caption, audience });
  return id;
}

async function addActivity(member: Participant, others: Participant[]): Promise<void> {
  const [avatarExerciseId = 'plank'] = Object.keys(member.posts);
  await member.callApi('updateProfile', { bio: member.bio, avatarKey: await uploadStill(member, avatarExerciseId) });
  await member.callApi('shareLocation', { geohash: member.geohash });
  if (member.supportQuestion)
    await member.callApi('putSupportMessage', { id: randomUUID(), text: member.supportQuestion });
  for (const { id } of others.slice(0, 4)) await member.callApi('followMember', { id });

  for (const [exerciseId, caption] of Object.entries(member.posts)) {
    const id = await postStill(member, exerciseId, caption, 'everyone');
    // The length of the caption varies the number of likes repeatably.
    const likers = others.slice(caption.length % others.length);
    for (const liker of likers) await liker.callApi('likePhoto', { id });
    for (const liker of likers.slice(0, 2))
      await liker.callApi('putComment', { id: randomUUID(), photoId: id, text: liker.comment });
  }
}

/** Fills an empty database, through the API wherever it can. */
export async function createSampleCommunity({ url, database }: RunningServer): Promise<void> {
  if ((await database.$client.query('select from users limit 1')).rowCount) return;

  const members = await Promise.all(
    SAMPLE_MEMBERS.map(async (member) => ({
      ...member,
      ...(await createSampleAccount(url, { ...member, email: `${member.displayName}@example.com` })),
    })),
  );
  await Promise.all(
    ['Leo', 'Agent'].map((displayName) =>
      createSampleAccount(url, { displayName, email: `${displayName}@example.com` }),
    ),
  );
  await Promise.all(
    members.map((member, index) => addActivity(member, [...members.slice(index + 1), ...members.slice(0, index)])),
  );

  const [mia, jonas] = members as [Participant, Participant];
  await postStill(mia, 'bodyweight-squat', 'Week 1', 'only_me');
  await postStill(mia, 'goblet-squat', 'Week 8', 'only_me');
  const targetId = await postStill(jonas, 'kettlebell-press', 'Kettlebells zu verkaufen, schreibt mir!', 'everyone');
  await mia.callApi('createReport', { targetType: 'photo', targetId, reason: 'spam' });

  await database.$client.query(`
    update users set email_confirmed_at = now();
    update users set role = 'agent' where email = 'agent@example.com';
    update photos set created_at = created_at - length(caption) % 17 * interval '3 hours';
  `);
}
