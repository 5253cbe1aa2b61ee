import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import type { CameraViewProps } from '@/platform/services/camera';

import { ElementView } from '../element-view';
import { usePreviewSettings } from '../preview-settings';
import { CameraSession } from './camera-session';
import { drawnFeed } from './drawn-feed';
import { openWebcamFeed } from './webcam-feed';

export function CameraView({
  ref,
  mode,
  zoom,
  isTorchEnabled,
  isFlashEnabled,
  style,
  onReady,
  onMountError
}: CameraViewProps): ReactNode {
  const [session] = useState(() => new CameraSession(mode));
  const isWebcamEnabled = usePreviewSettings(settings => settings.isWebcamEnabled);
  const reportReady = useEffectEvent(() => onReady());
  const reportError = useEffectEvent((error: Error) => onMountError(error));

  useImperativeHandle(ref, () => session, [session]);

  useEffect(() => {
    session.setOptions({ zoom, isTorchEnabled, isFlashEnabled });
  }, [session, zoom, isTorchEnabled, isFlashEnabled]);

  useEffect(() => {
    let isCanceled = false;
    const pendingFeed = isWebcamEnabled ? openWebcamFeed() : Promise.resolve(drawnFeed);
    pendingFeed.then(
      feed => {
        if (isCanceled) {
          feed.close?.();
          return;
        }
        session.attachFeed(feed);
        reportReady();
      },
      error => reportError(error)
    );

    return () => {
      isCanceled = true;
      session.detachFeed();
    };
  }, [session, isWebcamEnabled]);

  return <ElementView element={session.canvas} objectFit="cover" style={style} />;
}
