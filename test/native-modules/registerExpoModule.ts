/**
 * Makes `requireNativeModule(moduleName)` return `members`, so that the library's own JavaScript
 * runs above them. Call it before the library is imported. Returns the module's event emitter.
 */
export function registerExpoModule(moduleName, members) {
  const emitter = new globalThis.expo.EventEmitter();
  globalThis.expo.modules[moduleName] = {
    __expo_module_name__: moduleName,
    addListener: (eventName, listener) => emitter.addListener(eventName, listener),
    emit: (eventName, payload) => emitter.emit(eventName, payload),
    ...members,
  };
  return emitter;
}
