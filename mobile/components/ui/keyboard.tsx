// Under Android's edge-to-edge mode the keyboard does not resize the window, so the app makes room for it.
import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';
import { size, space } from '@/theme';

/** Kept in view under the field being typed in, for its error and the form's button. */
const ROOM_UNDER_FIELD = size.control + space.huge;

/** Most launches are to read, so the keyboard is not loaded ahead. */
export const KeyboardHost = ({ children }: { children: ReactNode }) => (
  <KeyboardProvider preload={false}>{children}</KeyboardProvider>
);

interface AboveKeyboardProps extends ViewProps {
  /** What the content has already left free for the home bar, which the keyboard covers. */
  bottomInset: number;
}

/** Fills the window, and keeps its content above the keyboard. */
export const AboveKeyboard = ({ bottomInset, ...view }: AboveKeyboardProps) => (
  <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} {...view} />
);

/** For a form that fills the screen. It scrolls the field being typed in clear of the keyboard. */
export const FormScroll = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView bottomOffset={ROOM_UNDER_FIELD} {...props} />
);

/** For a form inside AboveKeyboard, where FormScroll would make room a second time. It follows the field as it shrinks. */
export function ShrinkingFormScroll({ contentContainerStyle, children, ...rest }: ScrollViewProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function showFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.max(0, Math.min(top, top + height + ROOM_UNDER_FIELD - layout.height));
      scroll.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView ref={scroll} onLayout={showFocusedField} {...rest}>
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
