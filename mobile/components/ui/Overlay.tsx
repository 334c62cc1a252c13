import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useId, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { noteOverlay, useOverlays } from '@/stores/overlays';

/** Draws what must not stay hidden beneath a modal. */
export const OverlayNewsContext = createContext<((closeOverlay: () => void) => ReactNode) | undefined>(undefined);

const IsInFront = createContext(false);

/** Each kind of overlay gives the news a place where it covers none of its controls. */
export function OverlayNews({ onClose }: { onClose(): void }) {
  const draw = use(OverlayNewsContext);
  return use(IsInFront) ? draw?.(onClose) : null;
}

interface Props {
  label: string;
  transparent?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** The app's one modal, under every sheet and viewer. It is open for as long as it is rendered. */
export function Overlay({ label, transparent, onClose, children }: Props) {
  const id = useId();
  // A tapped notification can put another screen in front, and a modal would cover it.
  const isVisible = useIsFocused();
  const isInFront = useOverlays(({ open }) => open.at(-1) === id);
  useEffect(() => (isVisible ? noteOverlay(id) : undefined), [isVisible, id]);
  return (
    <Modal
      visible={isVisible}
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      // An iPhone's modal is otherwise portrait only.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <IsInFront value={isInFront}>{children}</IsInFront>
    </Modal>
  );
}
