// A browser makes room for the keyboard by itself.
import { View, type ViewProps } from 'react-native';

export { Fragment as KeyboardHost } from 'react';
export { ScrollView as FormScroll, ScrollView as ShrinkingFormScroll } from 'react-native';

export const AboveKeyboard = ({ style, children }: ViewProps) => <View style={style}>{children}</View>;
