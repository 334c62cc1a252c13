// The two elements that icons need. metro.config.js puts this file in place of the library's index.
export { default as Path } from 'react-native-svg/src/elements/Path';
export { default } from 'react-native-svg/src/elements/Svg';
