import { codeCheckSchema, codeRequestSchema } from "#rules/sign-in";
import { ANY_TOKEN, PUBLIC } from "../../access/audiences.js";
import { acts } from "../../handlers.js";
import { createCodes } from "./codes.js";
import { deleteSession } from "./queries.js";
import { codeSent, session, signedOut } from "./replies.js";
import { createSessions } from "./sessions.js";

export default async (app, { clock, secret, sendCode }) => {
  const codes = createCodes({ secret, sendCode });
  const sessions = createSessions({ jwt: app.jwt, clock });

  app.post(
    "/auth/otp/request",
    {
      config: { allow: PUBLIC },
      schema: { summary: "Send a sign-in code", body: codeRequestSchema, reply: codeSent },
    },
    ({ ctx, body, ip }) => codes.send(ctx, { phone: body.phone, address: `address ${ip}` }),
  );

  app.post(
    "/auth/otp/verify",
    {
      config: { allow: PUBLIC },
      schema: { summary: "Exchange a code for a token", body: codeCheckSchema, reply: session },
    },
    async ({ ctx, body }) => {
      await codes.redeem(ctx, body);
      return sessions.start(ctx, body.phone);
    },
  );

  app.post(
    "/auth/sign-out",
    { config: { allow: ANY_TOKEN }, schema: { summary: "End this token", reply: signedOut } },
    acts(async ({ db }, { sessionId }) => {
      await deleteSession(db, sessionId);
      return {};
    }),
  );
};
