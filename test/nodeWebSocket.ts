// React Native's jest preset defines `window` without `WebSocket`, and socket.io-client
// loads its Node transport only when `window` is absent. Import this file first.
Reflect.deleteProperty(globalThis, 'window');

export {};
