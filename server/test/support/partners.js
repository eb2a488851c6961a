import { uploadPdf } from "./files.js";

export const firmOf = async (client) => (await client.ok.get("/me")).partner;

export const submit = (owner, fields) =>
  owner.ok.post(`/partners/${owner.partnerId}/submissions`, fields);

export const renew = async (owner, reraExpiry) =>
  submit(owner, { reraExpiry, reraDocUrl: await uploadPdf(owner) });

/** Staff's `approve` or `reject` of whatever the owner has waiting. */
export const decide = async (staff, owner, action, body) => {
  const path = `/partners/${owner.partnerId}`;
  const submissionId = (await staff.ok.get(path)).submission.id;
  return staff.ok.post(`${path}/${action}`, { submissionId, ...body });
};

/** A client's notices of one type, oldest first. */
export const noticesOfType = async (client, type) =>
  (await client.ok.get("/notices?limit=200")).items.filter((one) => one.type === type).reverse();
