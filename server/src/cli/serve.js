import { buildApp } from "../app.js";
import { systemClock } from "../clock.js";
import { postCodeTo, printCode } from "../features/sign-in/senders.js";
import { openStore } from "../store.js";
import { listen } from "./listen.js";
import { promptForFirstStaff } from "./staff.js";

export const serve = async (settings, address) => {
  const { warnings, ...store } = await openStore(settings);
  warnings.forEach((warning) => console.error(warning));
  await promptForFirstStaff(store.db);
  const sendCode = settings.otpWebhookUrl ? postCodeTo(settings.otpWebhookUrl) : printCode;
  const app = buildApp({ ...store, clock: systemClock, settings, sendCode });
  await listen(app, address);
  warnings.forEach(app.noteProblem);
  if (!settings.otpWebhookUrl) {
    console.log("OTP_WEBHOOK_URL is not set, so sign-in codes are printed here.");
  }
  if (settings.eventsWebhook && !settings.publicUrl) {
    console.log("PUBLIC_URL is not set, so messages to buyers have no link to their pass.");
  }
};
