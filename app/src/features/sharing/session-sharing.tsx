import { buildPath } from '@workout/core/api/client';
import { getDurationMinutes, hasDuration, type Session } from '@workout/core/model/session';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAccountRecords, useDevice } from '../../data/app-data';
import { saveDocument } from '../../data/documents';
import type { WithId } from '../../data/records';
import { useAccountSetting } from '../../data/settings';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { showToast } from '../../ui/toast';
import { useRunAsMember } from '../sign-in/member-action';
import { useShareLink } from './use-share-link';

// iOS drops a share sheet that is requested while a dialog or a screen is still animating.
const AUTO_SHARE_DELAY_MS = 700;

interface SessionSharingProps {
  session: WithId<Session>;
  streakDays: number;
  isNew: boolean;
}

export function SessionSharing({ session, streakDays, isNew }: SessionSharingProps): ReactNode {
  const { apiUrl, createUuid } = useDevice();
  const { language, formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const shareLink = useShareLink();
  const isAutoShareOn = useAccountSetting('autoShareFacebook');
  const shares = useAccountRecords((records) => records.share);
  // Two offline devices can each have made a link.
  const shareIds = Object.keys(shares).filter((id) => shares[id]?.sessionId === session.id);

  function shareSession(): void {
    const id = shareIds[0] ?? createUuid();
    const body = {
      sessionId: session.id,
      workoutTitle: session.workoutTitle,
      minutes: getDurationMinutes(session),
      streakDays,
      language,
    };
    runAsMember((account) => saveDocument(account, { kind: 'share', id, body }));
    // Not after the save, because a browser shares only during the tap.
    shareLink(formatMessage('share.sentence', body), apiUrl + buildPath('getSharePage', { id }));
  }

  function revokeLinks(): void {
    runAsMember(async (account) => {
      for (const id of shareIds) await saveDocument(account, { kind: 'share', id, body: null });
      showToast(formatMessage('share.revoked'));
    });
  }

  const shareAutomatically = useEffectEvent(() => isNew && isAutoShareOn && shareIds.length === 0 && shareSession());
  useEffect(() => {
    const timeout = setTimeout(() => shareAutomatically(), AUTO_SHARE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <>
      {hasDuration(session) && (
        <Button variant="secondary" icon="share" label={formatMessage('share.toFacebook')} onPress={shareSession} />
      )}
      {shareIds.length > 0 && <Button variant="link" label={formatMessage('share.revoke')} onPress={revokeLinks} />}
    </>
  );
}
