/** On a phone, the stack and each modal answer the system's Back themselves. */
export const useBrowserBack = () => {};
