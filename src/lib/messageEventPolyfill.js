// partysocket constructs a MessageEvent for each frame. React Native defines the globals Event and
// EventTarget, but not this one.
globalThis.MessageEvent ??= class MessageEvent extends Event {
  constructor(type, options = {}) {
    super(type, options);
    this.data = options.data;
  }
};
