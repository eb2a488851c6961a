import { notify } from "../notices/notify.js";

export const notifyOfFirm = (ctx, audience, partnerId, type, text) =>
  notify(ctx, audience, { type, targetType: "partner", targetId: partnerId, text });
