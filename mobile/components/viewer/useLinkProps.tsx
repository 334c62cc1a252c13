import { useShowOverlay } from '@/components/ui';
import { LinkBrowser } from '@/components/viewer/LinkBrowser';

/** Gives the way to open a link inside the app. */
export function useLinkBrowser(url: string) {
  const showOverlay = useShowOverlay();
  return () => showOverlay((close) => <LinkBrowser url={url} onClose={close} />);
}
