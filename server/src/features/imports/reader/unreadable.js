/** Why a whole file cannot be imported, in words that are fit to show. */
export class Unreadable extends Error {
  constructor(message, details = {}) {
    super(message);
    this.details = details;
  }
}
