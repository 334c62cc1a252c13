import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface Props {
  label: string;
  transparent?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** The app's one modal, under every sheet and viewer. It is open for as long as it is rendered. */
export function Overlay({ label, transparent, onClose, children }: Props) {
  return (
    <Modal
      // A tapped notification can put another screen in front, and a modal would cover it.
      visible={useIsFocused()}
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      // An iPhone's modal is otherwise portrait only.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
