const FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
// A lock that was not given in time, or a deadlock that retries did not clear.
const LOCKED = /^(SQLITE_BUSY.*|55P03|40P01)$/;
const NETWORK =
  /^E(CONN(REFUSED|RESET|ABORTED)|PIPE|TIMEDOUT|NOTFOUND|AI_\w+|(HOST|NET)(UNREACH|DOWN))$/;
// PostgreSQL's are: no connection, out of resources, timed out or shut down, and only a standby.
const AWAY = /^(SQLITE_IOERR.*|08...|53...|57...|25P03|25006)$/;
// The PostgreSQL client gives these no code.
const CONNECTION_LOST = /Connection terminated|not queryable|timeout exceeded when trying/;

/** `full`, `locked` or `away` if storage is at fault and not the program. Otherwise null. */
export const storageFailureOf = ({ code, message }) => {
  if (FULL.test(code)) return "full";
  if (LOCKED.test(code)) return "locked";
  return NETWORK.test(code) || AWAY.test(code) || CONNECTION_LOST.test(message) ? "away" : null;
};
