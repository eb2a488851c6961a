/**
 * Gives `inTurn(account, work)`, which runs `work` when that account's turn comes, and gives its
 * result. An account has one job running at a time, and then goes to the back of the line, so
 * however many it has waiting, it delays another by one. `places` accounts are served at once.
 */
export const createTurns = ({ places = 1 } = {}) => {
  const lastJobOf = new Map();
  const line = [];
  let free = places;

  const inPlace = async (work) => {
    if (free > 0) free -= 1;
    else await new Promise((resolve) => line.push(resolve));
    try {
      return await work();
    } finally {
      if (line.length > 0) line.shift()();
      else free += 1;
    }
  };

  return (account, work) => {
    const job = Promise.resolve(lastJobOf.get(account)).then(() => inPlace(work));
    const ended = Promise.allSettled([job]).then(() => {
      if (lastJobOf.get(account) === ended) lastJobOf.delete(account);
    });
    lastJobOf.set(account, ended);
    return job;
  };
};
