import { useEvents } from '@/hooks/events/useEvents';
import { useLanguage } from './useLanguage';

/** For screens that hosts and volunteers share: English for a host, like the rest of their screens. */
export function useLanguageByRole() {
  const language = useLanguage();
  const isHost = useEvents({ enabled: false }).data?.some(({ role }) => role !== 'scanner');
  return isHost ? 'en' : language;
}
