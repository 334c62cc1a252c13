/** Takes an IPv6 address with or without its brackets. */
export const isLoopback = (hostname: string) => /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/.test(hostname);

/** Whether a secret sent to this URL stays off the open network. */
export const isPrivateUrl = ({ protocol, hostname }: { protocol: string; hostname: string }) =>
  protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
