import { useShowOverlay } from '@/components/ui';
import { LinkBrowser } from './LinkBrowser';

/** Makes a Text or a Touchable open an address inside the app. */
export function useLinkProps(url: string) {
  const showOverlay = useShowOverlay();
  return { role: 'link', onPress: () => showOverlay((close) => <LinkBrowser url={url} onClose={close} />) } as const;
}
