export const createListeners = () => {
  const listeners = new Set();
  return {
    add: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
  };
};
