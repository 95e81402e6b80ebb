// expo-camera is not used here, because in a browser it takes the default video size, often 640 × 480.
import { LIMITS } from '@site-audit/core';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { createTemporaryFile } from '@/services/device/temporaryFiles.web';

import type { ViewfinderProps } from './Viewfinder';

/** Wishes only: a camera gives the nearest that it has. */
const VIDEO = { facingMode: 'environment', width: LIMITS.photoLongEdge, height: (LIMITS.photoLongEdge * 3) / 4 };

async function captureFrame(video: HTMLVideoElement): Promise<string> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no memory left to draw the photo.');
  context.drawImage(video, 0, 0);
  return createTemporaryFile(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 }));
}

export function Viewfinder({ ref, torch, onReady, onFailure }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const fail = useEffectEvent(onFailure);
  useImperativeHandle(ref, () => ({ capture: async () => (video.current ? captureFrame(video.current) : undefined) }));

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: VIDEO }).then(
      (stream) => {
        const [opened] = stream.getVideoTracks();
        opened?.addEventListener('ended', () => fail());
        if (video.current) video.current.srcObject = stream;
        setTrack(opened);
        return opened;
      },
      () => fail(),
    );
    return () => void opening.then((opened) => opened?.stop());
  }, []);

  useEffect(() => {
    if (!track || !('torch' in track.getSettings())) return;
    const light: MediaTrackConstraintSet & { torch: boolean } = { torch };
    // A torch that won't light is plain to see.
    track.applyConstraints({ advanced: [light] }).catch(() => undefined);
  }, [track, torch]);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      className="absolute inset-0 h-full w-full"
    />
  );
}
