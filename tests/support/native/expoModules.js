const NEVER_EXPIRES = { expires: "never" };

/** What every Expo module resolves with for a permission. iOS never lets an app ask twice. */
export const PERMISSION_RESPONSES = {
  granted: { ...NEVER_EXPIRES, status: "granted", granted: true, canAskAgain: true },
  undetermined: { ...NEVER_EXPIRES, status: "undetermined", granted: false, canAskAgain: true },
  denied: { ...NEVER_EXPIRES, status: "denied", granted: false, canAskAgain: true },
  permanentlyDenied: { ...NEVER_EXPIRES, status: "denied", granted: false, canAskAgain: false },
};

/**
 * Registers a native module where Expo's runtime does, and returns it. Call it before the import of
 * the module's package. `emit(eventName, payload)` on the result sends a native event.
 */
export function installExpoModule(name, members) {
  const emitter = new globalThis.expo.EventEmitter();
  globalThis.expo.modules[name] = {
    __expo_module_name__: name,
    addListener: (eventName, listener) => emitter.addListener(eventName, listener),
    emit: (eventName, payload) => emitter.emit(eventName, payload),
    ...members,
  };
  return globalThis.expo.modules[name];
}

export function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}
