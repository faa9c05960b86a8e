import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import type { VideoSurfaceProps } from '../device';

/** Safari on iPhone has only the prefixed method. */
type VideoElement = HTMLVideoElement & { webkitEnterFullscreen: () => void };

/** A plain element, because expo-video discards the promise of `play()` and so cannot report blocked autoplay. */
export function BrowserVideoSurface({
  ref,
  uri,
  label,
  isPlaying,
  isMuted,
  onAutoplayBlocked,
  onError,
}: VideoSurfaceProps): ReactNode {
  const videoRef = useRef<VideoElement>(null);
  const handlePlayRejection = useEffectEvent((error: DOMException) => {
    // Other rejections are a pause during loading, or a load failure that `onError` reports.
    if (error.name === 'NotAllowedError') onAutoplayBlocked();
  });

  useImperativeHandle(ref, () => ({
    enterFullscreen() {
      if (document.fullscreenEnabled) void videoRef.current?.requestFullscreen();
      else videoRef.current?.webkitEnterFullscreen();
    },
  }));
  useEffect(() => {
    if (isPlaying) videoRef.current?.play().catch((error: DOMException) => handlePlayRejection(error));
    else videoRef.current?.pause();
  }, [uri, isPlaying]);

  return (
    <video
      ref={videoRef}
      src={uri}
      aria-label={label}
      muted={isMuted}
      loop
      playsInline
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
