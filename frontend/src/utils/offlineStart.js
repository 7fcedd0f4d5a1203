/** A phone has the app's files installed, so it starts offline with no set-up. */
export const enableOfflineStart = () => {};
