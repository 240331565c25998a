import { type ReactElement, useEffect, useEffectEvent } from 'react';
import {
  Camera,
  type CameraOutput,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';

import type { CodeScannerProps } from '../services';

/** The list of cameras loads in the background, so its absence takes a moment to tell. */
const CAMERA_LIST_WAIT_MS = 3000;

interface Props extends Omit<CodeScannerProps, 'onCode'> {
  output: CameraOutput;
}

export function ScannerCamera({
  output,
  onUnavailable,
  style,
}: Props): ReactElement | null {
  const { hasPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const giveUp = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (hasPermission) return;
    requestPermission().then(granted => granted || giveUp('denied'));
  }, [hasPermission, requestPermission]);

  useEffect(() => {
    if (device || !hasPermission) return;
    const timer = setTimeout(() => giveUp('unavailable'), CAMERA_LIST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [device, hasPermission]);

  if (!hasPermission || !device) return null;
  return (
    <Camera
      style={style}
      device={device}
      isActive
      outputs={[output]}
      // Android's default surface cannot be rounded or faded in with a sheet.
      implementationMode="compatible"
      onError={() => onUnavailable('unavailable')}
    />
  );
}
