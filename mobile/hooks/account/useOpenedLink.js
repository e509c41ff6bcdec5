import { useEffect, useState } from 'react';
import { useSession } from '@/lib/account/session';

/** The screen that was asked for before signing in, or null. Only the first caller after that is given it. */
export function useOpenedLink() {
  const [link] = useState(() => useSession.getState().waitingLink);
  useEffect(() => useSession.setState({ waitingLink: null }), []);
  return link;
}
