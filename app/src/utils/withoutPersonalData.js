const PERSONAL = [
  /eyJ[\w-]+\.[\w-]+\.[\w-]+/g, // a token
  /[\w.+-]{1,64}@[\w-]+(\.[\w-]+)+/g, // an e-mail address
  /\b[A-Z]{4}0[A-Z\d]{6}\b/gi, // an IFSC
  /(\d{2})?[A-Z]{5}\d{4}[A-Z]([A-Z\d]Z[A-Z\d])?/gi, // a PAN or GSTIN
  /\+?\p{Nd}([\s\p{Pd}\p{Cf}().]{0,3}\p{Nd}){5,}/gu, // a phone, account number or code, however spaced
];

/** An error's message may quote whatever was typed. */
export const withoutPersonalData = (text) =>
  PERSONAL.reduce((left, pattern) => left.replace(pattern, "[removed]"), text);
