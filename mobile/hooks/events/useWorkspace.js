import { createContext, useContext } from 'react';

export const WorkspaceContext = createContext(null);

/**
 * `{event, days, day}` of the address, already loaded, on every owner's or editor's screen under /events/[eventId].
 * `day` is there under /days/[dayId]. The door's screens stand outside it, since they must open with nothing loaded.
 */
export const useWorkspace = () => useContext(WorkspaceContext);
