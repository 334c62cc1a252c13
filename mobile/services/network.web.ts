export function onNetworkEvent(listener: (hasChanged: boolean) => void): () => void {
  const controller = new AbortController();
  let last = navigator.onLine ? 'online' : 'offline';
  function report({ type }: Event) {
    listener(type !== last);
    last = type;
  }
  for (const type of ['online', 'offline']) window.addEventListener(type, report, { signal: controller.signal });
  return () => controller.abort();
}
