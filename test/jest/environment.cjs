const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

const canvasKit = loadCanvasKit();

module.exports = class PhoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKit;
    // The preset replaces `fetch` with a stub that sends nothing.
    this.global.nodeFetch = fetch;
  }
};
