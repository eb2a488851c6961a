// Retakes the manual's pictures, in docs/images. A scene that fails leaves its old picture.
import { test } from "node:test";
import { join } from "node:path";
import { ROOT } from "../scripts/support/run.js";
import { ensureWebBuild } from "../scripts/support/web-build.js";
import { createCamera, savePicture } from "./screenshots/camera.js";
import { PARTNER_SCENES } from "./screenshots/partners.js";
import { SATURDAY, crowdTheWeekend, findRecords } from "./screenshots/saturday.js";
import { STAFF_SCENES } from "./screenshots/staff.js";
import { startSampleJourney } from "./support/journey.js";

const OVERVIEW = ["home", "slots", "crop", "visit"];
const SMOOTH_GRADIENTS = { quality: 100, dither: 1 };

const fileFor = (name) => join(ROOT, "docs/images", `${name}.png`);

await ensureWebBuild();

test("the manual's pictures", async (t) => {
  const journey = await startSampleJourney(t, { now: SATURDAY });
  const records = await findRecords(journey);
  await crowdTheWeekend(journey, records);
  const screens = {};

  for (const [name, scene] of Object.entries({ ...PARTNER_SCENES, ...STAFF_SCENES })) {
    await t.test(name, async (t) => {
      const { open, snap, shots } = createCamera(t, journey);
      await scene({ open, snap, ...records });
      await savePicture(Object.values(shots), fileFor(name));
      Object.assign(screens, shots);
    });
  }

  await t.test("overview", () =>
    savePicture(
      OVERVIEW.map((name) => screens[name]),
      fileFor("overview"),
      SMOOTH_GRADIENTS,
    ),
  );
});
