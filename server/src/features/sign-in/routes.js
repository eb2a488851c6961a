import * as z from "zod";
import { DEVICE_HEADER } from "#rules/sign-in";
import { codeCheckSchema, codeRequestSchema } from "#rules/sign-in-schemas";
import { PUBLIC } from "../../access/audiences.js";
import { addressOf } from "../../addresses.js";
import { acts } from "../../handlers.js";
import { createCodes } from "./codes.js";
import { createDevices } from "./devices.js";
import { deleteSession } from "./queries.js";
import { codeSent, session, signedOut } from "./replies.js";
import { createSessions } from "./sessions.js";

const headers = z.looseObject({
  [DEVICE_HEADER]: z.string().optional().describe("This header of the device's last sign-in reply"),
});

export default async (app, { clock, secret, sendCode }) => {
  const codes = createCodes({ secret, sendCode, log: app.log });
  const devices = createDevices({ secret, clock });
  const sessions = createSessions({ jwt: app.jwt, clock });

  const attemptOf = (request) => ({
    ...request.body,
    address: addressOf(request),
    deviceId: devices.recognise(request.headers[DEVICE_HEADER], request.body.phone),
  });

  app.post(
    "/auth/otp/request",
    {
      config: { allow: PUBLIC },
      schema: { summary: "Send a sign-in code", headers, body: codeRequestSchema, reply: codeSent },
    },
    (request) => codes.send(request.ctx, attemptOf(request)),
  );

  app.post(
    "/auth/otp/verify",
    {
      config: { allow: PUBLIC },
      schema: {
        summary: "Exchange a code for a token",
        headers,
        body: codeCheckSchema,
        reply: session,
      },
    },
    async (request, reply) => {
      const { ctx, body } = request;
      await codes.redeem(ctx, attemptOf(request));
      reply.header(DEVICE_HEADER, devices.remember(request.headers[DEVICE_HEADER], body.phone));
      return sessions.start(ctx, body.phone);
    },
  );

  app.post(
    "/auth/sign-out",
    { config: { allow: "holdToken" }, schema: { summary: "End this token", reply: signedOut } },
    acts(async ({ db }, { sessionId }) => {
      await deleteSession(db, sessionId);
      return {};
    }),
  );
};
