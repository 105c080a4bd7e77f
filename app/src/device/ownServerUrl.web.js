/** The browser build talks to the server that served it. */
export const ownServerUrl = window.location.origin;
