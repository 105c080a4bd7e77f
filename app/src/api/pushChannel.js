import { createListeners } from '../device/listeners';

/**
 * A PushChannel tells the phone that something changed; the pull fetches it.
 *
 *   register(token)     connects as that session
 *   onMessage(handler)  hears `{type: 'changed'}` and `{type: 'revoked'}`
 *   onOpen(handler)     hears each connection, when changes may have been missed
 *   wake()              reconnects now, if it was waiting to
 *   close()
 *
 * It is built on a transport: `{connect(token), wake(), close()}`.
 */
export const createPushChannel = createTransport => {
  const messages = createListeners();
  const openings = createListeners();
  const { connect, ...controls } = createTransport({
    deliver: messages.emit,
    opened: openings.emit,
  });
  return {
    register: connect,
    onMessage: messages.add,
    onOpen: openings.add,
    ...controls,
  };
};

/** A PushChannel with no network, which emits messages on demand. */
export const createLocalPushChannel = () =>
  createPushChannel(({ deliver, opened }) => {
    let isOpen = false;
    return {
      connect() {
        isOpen = true;
        opened();
      },
      wake() {},
      close() {
        isOpen = false;
      },
      emit(message) {
        if (isOpen) deliver(message);
      },
    };
  });
