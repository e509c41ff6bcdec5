import { useEffect } from 'react';
import { create } from 'zustand';
import { useEvents } from '@/hooks/events/useEvents';
import { useOnline } from '@/hooks/remote/useOnline';
import { saveWholeApp } from '@/lib/shell/offline-shell';

const useDownload = create(() => ({ screenOf: null, hasFailed: false }));

function download() {
  saveWholeApp();
  import('@/lib/shell/host-app').then(
    ({ screenOf }) => useDownload.setState({ screenOf }),
    () => useDownload.setState({ hasFailed: true }),
  );
}

/** Fetches the hosts' script if it `isWanted`, and again when the connection is back → `{screenOf, hasFailed}`. */
export function useHostApp(isWanted = true) {
  const online = useOnline();
  const state = useDownload();
  const isMissing = isWanted && !state.screenOf;
  useEffect(() => {
    if (!isMissing) return;
    useDownload.setState({ hasFailed: false });
    download();
  }, [isMissing, online]);
  return state;
}

/** A host gets their screens at once, even at the door, before the signal goes or a new release replaces the script. */
export function useHostAppForHosts() {
  const { data: events = [] } = useEvents({ enabled: false });
  useHostApp(events.some(({ role }) => role !== 'scanner'));
}
