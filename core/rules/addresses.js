const IPV4 = /^\d+\.\d+\.\d+\.\d+$/;

export const isLoopback = (host) =>
  ['localhost', '::1', '[::1]'].includes(host) || (IPV4.test(host) && host.startsWith('127.'));

export const isPrivate = (host) =>
  IPV4.test(host) && /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/.test(host);

/** Whether the app may send to this API. Plain http stays on the device, or in development on its network. */
export const isSafeApiAddress = (address, { development }) => {
  const [, scheme, host] = /^(https?):\/\/(\[::1\]|[^/:@]+)(:\d+)?(\/|$)/.exec(address ?? '') ?? [];
  return (
    scheme === 'https' ||
    (scheme === 'http' && (isLoopback(host) || (development && isPrivate(host))))
  );
};
