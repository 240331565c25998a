import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

import type { CodeScannerProps } from '../../../app/src/services';
import { isOn } from '../switches';

import { chooseFiles } from './pickers';
import { readCode } from './readCode';

const FRAME_MS = 400;

function stillOf(video: HTMLVideoElement): Promise<Blob> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')!.drawImage(video, 0, 0);
  return canvas.convertToBlob();
}

/** Decodes the webcam when there is one, and any picture that is chosen. */
export function CodeScanner({
  onCode,
  onUnavailable,
  style,
}: CodeScannerProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [missed, setMissed] = useState(false);
  const giveUp = useEffectEvent(onUnavailable);
  const readFrame = useEffectEvent(async () => {
    const code = video.current?.videoWidth
      ? await readCode(await stillOf(video.current))
      : undefined;
    if (code) onCode(code);
  });

  useEffect(() => {
    if (isOn('camera-denied', document.cookie)) return giveUp('denied');
    const webcam = navigator.mediaDevices
      ?.getUserMedia({ video: { facingMode: 'environment' } })
      .catch(() => null);
    webcam?.then(stream => video.current && (video.current.srcObject = stream));
    const timer = setInterval(() => readFrame(), FRAME_MS);
    return () => {
      clearInterval(timer);
      webcam?.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, []);

  async function readPicture(): Promise<void> {
    const [picture] = await chooseFiles('image/*');
    if (!picture) return;
    const code = await readCode(picture);
    setMissed(!code);
    if (code) onCode(code);
  }

  return (
    <View style={style}>
      <div className="viewfinder">
        <video ref={video} autoPlay muted playsInline aria-hidden />
        <button onClick={readPicture}>
          {missed && 'None found. '}Choose a picture of a code
        </button>
      </div>
    </View>
  );
}
