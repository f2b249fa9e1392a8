import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { prepareCodeReader } from '../../platform/code-reader/index.ts';

export type CameraState = 'checking' | 'unasked' | 'on' | 'refused' | 'failed';

interface CameraAccess {
  state: CameraState;
  /** Asks for permission where that is needed. */
  start(): void;
  fail(): void;
}

async function openCamera(mayAsk: boolean): Promise<CameraState> {
  const permission = await (mayAsk ? Camera.requestCameraPermissionsAsync() : Camera.getCameraPermissionsAsync());
  if (!permission.granted) return permission.status === 'denied' ? 'refused' : 'unasked';
  await prepareCodeReader();
  return 'on';
}

/** The camera starts by itself once it has been allowed. Until then, only a press asks for it. */
export function useCamera(): CameraAccess {
  const [state, setState] = useState<CameraState>('checking');
  const fail = (): void => setState('failed');
  useEffect(() => {
    openCamera(false).then(setState, () => setState('unasked'));
  }, []);
  return { state, fail, start: () => void openCamera(true).then(setState, fail) };
}
