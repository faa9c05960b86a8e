import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useImperativeHandle, useLayoutEffect, useRef, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';
import type { VideoSurfaceProps } from '../device';

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  // On iOS the initial mode stops the member's music, even while the video is muted.
  player.audioMixingMode = 'mixWithOthers';
}

function applyPlaybackState(player: VideoPlayer, isPlaying: boolean, isMuted: boolean): void {
  player.muted = isMuted;
  if (isPlaying) player.play();
  else player.pause();
}

export function PhoneVideoSurface({ ref, uri, label, isPlaying, isMuted, onError }: VideoSurfaceProps): ReactNode {
  const viewRef = useRef<VideoView>(null);
  const player = useVideoPlayer(uri, configurePlayer);

  useImperativeHandle(ref, () => ({ enterFullscreen: () => void viewRef.current?.enterFullscreen() }));
  // iOS would keep showing a released player when the workout moves on to the next exercise.
  const isFullscreen = useRef(false);
  useLayoutEffect(() => {
    const view = viewRef.current;
    return () => void (isFullscreen.current && view?.exitFullscreen());
  }, []);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  useEffect(() => {
    applyPlaybackState(player, isPlaying, isMuted);
    // The player pauses in the background, and does not resume by itself.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') applyPlaybackState(player, isPlaying, isMuted);
    });
    return () => subscription.remove();
  }, [player, isPlaying, isMuted]);

  return (
    <VideoView
      ref={viewRef}
      player={player}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onFullscreenEnter={() => (isFullscreen.current = true)}
      onFullscreenExit={() => (isFullscreen.current = false)}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      fullscreenOptions={{ enable: true, orientation: 'landscape' }}
      // Android's default SurfaceView ignores the rounded corners of its parent.
      surfaceType="textureView"
    />
  );
}
