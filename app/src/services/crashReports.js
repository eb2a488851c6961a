/** For failures that nobody foresaw. A refusal or a lost connection is shown, not reported. */
export const reportError = (error) => console.error(error);
