import { create } from 'zustand';

/** The ids of the sheets and viewers that are open, with the one in front last. */
export const useOverlays = create<{ open: string[] }>(() => ({ open: [] }));

export const useIsCovered = () => useOverlays(({ open }) => open.length > 0);

/** Returns the way to say that it has closed. */
export function noteOverlay(id: string): () => void {
  useOverlays.setState(({ open }) => ({ open: [...open, id] }));
  return () => useOverlays.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
}
