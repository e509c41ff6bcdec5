import { useQuery } from '@tanstack/react-query';
import { loadDecoder } from '@/lib/qr/decoder';

const RETRY_MS = 2_000;

/** Whether QR codes can be read yet. */
export const useDecoder = () =>
  useQuery({
    queryKey: ['qr-decoder'],
    queryFn: loadDecoder,
    networkMode: 'always',
    retry: true,
    retryDelay: RETRY_MS,
    staleTime: Infinity,
    gcTime: Infinity,
  }).isSuccess;
