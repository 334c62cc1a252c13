declare module 'react-native-web' {
  /** Makes an HTML element that takes React Native styles. */
  export function unstable_createElement(tag: string, props: object): React.ReactElement;
}
