import { resolve } from "node:path";
import { makeBackup } from "../backup/make.js";
import { restoreBackup } from "../backup/restore.js";
import { systemClock } from "../clock.js";

export const backup = async (settings, folder) => {
  const { lostFiles } = await makeBackup(settings, resolve(folder), systemClock.now());
  if (lostFiles.length > 0) {
    throw new Error(
      `Backed up to ${resolve(folder)}, but these uploads are missing from DATA_DIR: ${lostFiles.join(", ")}`,
    );
  }
  console.log(`Backed up to ${resolve(folder)}.`);
};

export const restore = async (settings, folder) => {
  const { madeAt } = await restoreBackup(settings, resolve(folder));
  console.log(
    `Restored the backup of ${madeAt}. Start the server, or restart it if it is running.`,
  );
};
