export function onNetworkChange(listener: (state: string) => void): () => void {
  const controller = new AbortController();
  for (const state of ['online', 'offline']) {
    window.addEventListener(state, () => listener(state), { signal: controller.signal });
  }
  return () => controller.abort();
}
