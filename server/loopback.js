/** Whether a host name or address, without a port, can only mean this machine. */
export const isLoopbackHost = (host) => /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);

export const isLoopbackUrl = (url) => URL.canParse(url) && isLoopbackHost(new URL(url).hostname);
