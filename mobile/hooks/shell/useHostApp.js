/** A phone has the hosts' screens installed with the rest. */
export function useHostAppForHosts() {}
