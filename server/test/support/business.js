import { createClient } from "./client.js";
import { uploadPdf } from "./files.js";

export const STAFF = { name: "Test Staff", phone: "+919000000001" };

/** Makes the people and records that tests start from. People are signed-in clients. */
export const createBusiness = async ({ transport, codeFor, addStaff }) => {
  let serial = 0;
  const newPhone = () => `+9198${String((serial += 1)).padStart(8, "0")}`;
  const anonymous = createClient(transport);

  const trySignIn = async (phone) => {
    await anonymous.ok.post("/auth/otp/request", { phone });
    return anonymous.post("/auth/otp/verify", { phone, code: await codeFor(phone) });
  };

  /** A client that also has its member's `id`, `name`, `phone` and `partnerId`. */
  const signIn = async (phone = newPhone()) => {
    const client = createClient(transport, (await trySignIn(phone)).body.token);
    const { id, name, partnerId } = (await client.ok.get("/me")).member;
    return { ...client, id, name, phone, partnerId };
  };

  await addStaff(STAFF);
  const staff = await signIn(STAFF.phone);

  /** A right application for a client to send, with a certificate of its own uploaded. */
  const application = async (client, details) => {
    const number = String((serial += 1)).padStart(4, "0");
    return {
      firmName: `Firm ${serial}`,
      contactName: `Owner ${serial}`,
      email: "owner@example.com",
      reraNumber: `A5180000${number}`,
      reraExpiry: "2039-12-31",
      reraDocUrl: details?.reraDocUrl ?? (await uploadPdf(client)),
      taxId: `ABCFE${number}F`,
      bankAccount: `00011122${number}`,
      bankCode: "HDFC0000001",
      ...details,
    };
  };

  /** The owner of a new firm that awaits approval. `printed` is the certificate's lines of text. */
  const applicant = async ({ printed, ...details } = {}) => {
    const owner = await signIn();
    const reraDocUrl = await uploadPdf(owner, { lines: printed });
    const sent = await application(owner, { reraDocUrl, ...details });
    const { id, contactName } = await owner.ok.post("/partners", sent);
    return { ...owner, name: contactName, partnerId: id, sent };
  };

  /** The owner of a new, approved firm. */
  const firm = async (details) => {
    const owner = await applicant(details);
    await staff.ok.post(`/partners/${owner.partnerId}/approve`);
    return owner;
  };

  const member = async (owner, name = `Agent ${serial + 1}`) => {
    const { phone } = await owner.ok.post("/members", { name, phone: newPhone() });
    return signIn(phone);
  };

  const project = (details) =>
    staff.ok.post("/projects", {
      name: `Project ${(serial += 1)}`,
      city: "Pune",
      status: "launched",
      startingPrice: 8_500_000,
      commissionRate: 2,
      taxRate: 18,
      ...details,
    });

  const lead = (client, details) =>
    client.ok.post("/leads", { name: `Buyer ${serial + 1}`, phone: newPhone(), ...details });

  return {
    anonymous,
    staff,
    newPhone,
    trySignIn,
    signIn,
    application,
    applicant,
    firm,
    member,
    project,
    lead,
  };
};
