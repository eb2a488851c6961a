/**
 * Runs in each page before the app does. It keeps `window.activity`, by which a journey knows that
 * the app has come to rest, and chooses when it polls.
 */
export const watchActivity = () => {
  if (window !== window.top) return;
  // A tap guard, a slide or a pause in typing is over within this. A toast or a retry is not.
  const MOMENT = 500;
  const SHORTEST_POLL = 4000;
  const LOADING = '[role="progressbar"][aria-label^="Loading"]:not([aria-hidden="true"] *)';
  const { setTimeout, setInterval, requestAnimationFrame } = window;
  const { clearTimeout, clearInterval, cancelAnimationFrame } = window;
  const [timers, frames, reads, loadedScripts] = [new Set(), new Set(), new Set(), new WeakSet()];
  const polls = new Map();

  const isSliding = ({ playState, effect }) =>
    playState === "running" && effect.getTiming().iterations !== Infinity;

  const activity = {
    framesAnimated: 0,
    holdsPolls: false,
    poll: () => [...polls.values()].forEach((work) => work()),
    busyWith: () =>
      Object.entries({
        timers: timers.size > 0,
        animation: frames.size > 0 || document.getAnimations().some(isSliding),
        reads: reads.size > 0,
        scripts: [...document.scripts].some((script) => script.src && !loadedScripts.has(script)),
        loading: [...document.querySelectorAll(LOADING)].some((sign) => sign.checkVisibility()),
        "a blank page": document.body.innerText.trim() === "",
      }).flatMap(([what, isBusy]) => (isBusy ? what : [])),
  };
  window.activity = activity;

  const tracked = (ids, start, work) => {
    const id = start((...args) => {
      ids.delete(id);
      work(...args);
    });
    ids.add(id);
    return id;
  };
  const forgetting = (stop) => (id) => {
    timers.delete(id);
    polls.delete(id);
    stop(id);
  };

  window.setTimeout = (work, delay, ...args) => {
    const start = (run) => setTimeout(run, delay, ...args);
    return delay > MOMENT ? start(work) : tracked(timers, start, work);
  };
  window.setInterval = (work, period, ...args) => {
    const start = (run) => setInterval(run, period, ...args);
    const id = start(period >= SHORTEST_POLL ? () => activity.holdsPolls || work() : work);
    if (period >= SHORTEST_POLL) polls.set(id, work);
    // The store is written out by an interval of no length.
    if (!period) timers.add(id);
    return id;
  };
  window.clearTimeout = forgetting(clearTimeout);
  window.clearInterval = forgetting(clearInterval);

  window.requestAnimationFrame = (work) => {
    activity.framesAnimated += 1;
    return tracked(frames, requestAnimationFrame, work);
  };
  window.cancelAnimationFrame = (id) => {
    frames.delete(id);
    cancelAnimationFrame(id);
  };

  const { open } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function (method, ...rest) {
    if (method === "GET") this.addEventListener("loadstart", () => reads.add(this));
    this.addEventListener("loadend", () => reads.delete(this));
    return open.call(this, method, ...rest);
  };
  for (const ending of ["load", "error"]) {
    document.addEventListener(ending, ({ target }) => loadedScripts.add(target), true);
  }
};

/** Waits until nothing is loading, sliding or about to happen. Saves and uploads may be under way. */
export const settle = async (page) => {
  // React draws between the frames, and what it draws can start something new.
  const hasRested = (rest) => {
    rest.frames = window.activity.busyWith().length === 0 ? rest.frames + 1 : 0;
    return rest.frames > 2;
  };
  try {
    await page.waitForFunction(hasRested, { frames: 0 });
  } catch (cause) {
    const busyWith = await page.evaluate(() => window.activity.busyWith().join(", "));
    throw new Error(`The page did not come to rest. It is busy with: ${busyWith}.`, { cause });
  }
};

/** Brings on each window's next poll, and waits for what it brings to be drawn. */
export const nextPoll = (...pages) =>
  Promise.all(
    pages.map(async (page) => {
      // A poll is dropped if the same thing is being read already.
      await settle(page);
      await page.evaluate(() => window.activity.poll());
      await settle(page);
    }),
  );

/** Until it is reloaded the window polls only at `nextPoll`, so that its screen can grow stale. */
export const holdPolls = async (page) => {
  await page.evaluate(() => (window.activity.holdsPolls = true));
  await settle(page);
};
