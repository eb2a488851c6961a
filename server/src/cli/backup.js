import { resolve } from "node:path";
import { makeBackup } from "../backup/make.js";
import { restoreBackup } from "../backup/restore.js";
import { withVerifiedBackup } from "../backup/verify.js";
import { systemClock } from "../clock.js";

const sayWhatIsUnsure = ({ files, lostFiles }) => {
  if (!files) console.log("It has no checksums, so only its sizes and structure were checked.");
  if (lostFiles.length === 0) return;
  console.error(`These uploads were already lost when it was made: ${lostFiles.join(", ")}`);
};

const verify = async (folder) => {
  const manifest = await withVerifiedBackup(folder);
  console.log(`The backup of ${manifest.madeAt} is as it was made, and can be restored.`);
  sayWhatIsUnsure(manifest);
};

const make = async (settings, folder) => {
  const { lostFiles } = await makeBackup(settings, folder, systemClock.now());
  if (lostFiles.length > 0) {
    throw new Error(
      `Backed up to ${folder}, but these uploads are missing from DATA_DIR, or cut short: ${lostFiles.join(", ")}`,
    );
  }
  console.log(`Backed up to ${folder}.`);
};

export const backup = (settings, folder, options) =>
  options.verify ? verify(resolve(folder)) : make(settings, resolve(folder));

export const restore = async (settings, folder) => {
  const manifest = await restoreBackup(settings, resolve(folder));
  console.log(
    `Restored the backup of ${manifest.madeAt}. Start the server, or restart it if it is running.`,
  );
  sayWhatIsUnsure(manifest);
};
