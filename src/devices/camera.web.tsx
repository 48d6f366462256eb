import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import type { Camera, PreviewProps } from './sight.types';

// expo-camera's web preview leaves the camera on when it is closed before its stream has arrived.

export const camera: Camera = {
  async requestAccess() {
    stop(await openCamera());
    return true;
  },
  Preview,
};

function Preview({ onFailure }: PreviewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const opening = openCamera();
    opening.then(
      (stream) => video.current && (video.current.srcObject = stream),
      () => fail(),
    );
    return () => void opening.then(stop, () => {});
  }, []);

  return <video ref={video} aria-hidden autoPlay muted playsInline style={FILL} />;
}

async function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

function stop(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;
