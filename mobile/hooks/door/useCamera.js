import { useQuery } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { loadDecoder } from '@/lib/scanner/qr-decoder';

const DECODER_RETRY_MS = 2_000;

/** Whether QR codes can be read yet. */
export const useDecoder = () =>
  useQuery({
    queryKey: ['qr-decoder'],
    queryFn: loadDecoder,
    networkMode: 'always',
    retry: true,
    retryDelay: DECODER_RETRY_MS,
    staleTime: Infinity,
    gcTime: Infinity,
  }).isSuccess;

/** `{permission, ask}`. It asks once by itself, and looks again whenever the camera is wanted, as after Settings. */
export function useCameraAccess(isWanted) {
  const [permission, ask, check] = useCameraPermissions({ get: false });
  const hasAsked = useRef(false);
  useEffect(() => {
    if (!isWanted) return;
    check().then(({ status }) => {
      if (status !== 'undetermined' || hasAsked.current) return;
      hasAsked.current = true;
      ask();
    });
  }, [isWanted, ask, check]);
  return { permission, ask };
}
