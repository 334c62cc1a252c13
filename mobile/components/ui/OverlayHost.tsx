import { createContext, use, useState, type ReactNode } from 'react';

type Overlay = (close: () => void) => ReactNode;

const ShowOverlay = createContext<((overlay: Overlay) => void) | null>(null);

/**
 * Keeps open what a list's row opened, since the list may drop or reuse that row at any time. Every page has one. So
 * does every sheet, because iOS presents a modal only from the one in front.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlay, setOverlay] = useState<Overlay>();
  const show = (next: Overlay) => setOverlay(() => next);
  return (
    <ShowOverlay value={show}>
      {children}
      {overlay?.(() => setOverlay(undefined))}
    </ShowOverlay>
  );
}

export function useShowOverlay() {
  const show = use(ShowOverlay);
  if (!show) throw new Error('An overlay opens only from inside a Page or a Sheet');
  return show;
}
