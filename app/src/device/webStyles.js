// For the plain DOM elements that the browser's adapters put inside a View.
export const FILL_PARENT = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  borderWidth: 0,
};
