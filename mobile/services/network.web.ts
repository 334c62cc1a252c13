export function onNetworkChange(listener: () => void): () => void {
  const controller = new AbortController();
  for (const event of ['online', 'offline']) window.addEventListener(event, listener, { signal: controller.signal });
  return () => controller.abort();
}
