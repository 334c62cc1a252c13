const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

/** As on a phone, an error that nobody listens for is only a closed socket. */
class QuietSocket extends WebSocket {
  constructor(url) {
    super(url).on('error', () => undefined);
  }
}

// The preset replaces the network with mocks that do nothing. These reach the real server instead.
module.exports = class extends ReactNativeEnvironment {
  constructor(...settings) {
    super(...settings);
    this.global.realNetwork = { fetch, WebSocket: QuietSocket };
  }
};
