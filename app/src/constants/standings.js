// Groups of the standings in rules/src/standing.js, for saying who gets a screen.
export const STAFF = ["staff"];
export const OWNER = ["owner"];
export const PARTNERS = ["owner", "member"];
export const AT_WORK = [...PARTNERS, ...STAFF];
export const WAITING = ["applicant", "renewing"];
export const EVERYONE = [...AT_WORK, ...WAITING];
