import { createListeners } from '../../src/device/listeners';

/** A value that the app watches and a test sets. */
const createSignal = initial => {
  const listeners = createListeners();
  let value = initial;
  return {
    get: () => value,
    watch: listeners.add,
    set(next) {
      if (next === value) return;
      value = next;
      listeners.emit(value);
    },
  };
};

export const connectionDouble = isOnline => {
  const { get, set, watch } = createSignal(isOnline);
  return {
    isOnline: get,
    setOnline: set,
    watch(listener) {
      listener(get());
      return watch(listener);
    },
  };
};

export const appStateDouble = () => {
  const { get, set, watch } = createSignal(true);
  return { isActive: get, setActive: set, watch };
};

/** A test calls `emitFix` and `emitError`, and reads `watchers`. */
export const locationDouble = () => {
  const watchers = new Set();
  const fixes = [];
  return {
    watchers,
    recentFixes: () => fixes,
    watchLocation(watcher = {}) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    emitFix(fix) {
      if (watchers.size > 0) fixes.push(fix);
      [...watchers].forEach(({ onFix }) => onFix?.(fix));
    },
    emitError: code => [...watchers].forEach(({ onError }) => onError?.(code)),
  };
};

/** Everything is granted until a test calls `set(name, status)`. */
export const permissionsDouble = () => {
  const statuses = {};
  const changes = createListeners();
  const check = async name => statuses[name] ?? 'granted';
  return {
    checkPermission: check,
    requestPermission: check,
    isAllowed: status => ['granted', 'approximate'].includes(status),
    onPermissionChange: changes.add,
    set(name, status) {
      statuses[name] = status;
      changes.emit();
    },
  };
};

/** A test reads `shown`, a Map by id, and calls `tap(id)`. */
export const notificationsDouble = () => {
  const shown = new Map();
  const taps = createListeners();
  return {
    shown,
    showNotification: async content => shown.set(content.id, content),
    cancelNotification: async id => shown.delete(id),
    cancelAllNotifications: async () => shown.clear(),
    onNotificationOpen: taps.add,
    tap: id => taps.emit(shown.get(id).data),
  };
};

/** A test reads `held`, a Map by reason. */
export const foregroundServiceDouble = () => {
  const held = new Map();
  return {
    held,
    holdService: async (reason, words) => held.set(reason, words),
    releaseService: async reason => held.delete(reason),
  };
};
