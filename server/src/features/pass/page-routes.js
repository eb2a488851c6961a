// The buyer's page. Whoever holds its link may read it and answer, with no sign-in.
import { hash } from "node:crypto";
import formBody from "@fastify/formbody";
import * as z from "zod";
import { HOUR, MINUTE } from "#rules/time";
import { answer } from "#rules/visits/pass";
import { PUBLIC } from "../../access/audiences.js";
import { inTransaction } from "../../db/transaction.js";
import { refusalOf } from "../../plugins/errors.js";
import { Refusal, invalid, tooOften } from "../../refusals.js";
import { sendCalendarFile } from "../visits/calendar.js";
import { PAGE_HEADERS, drawPass, drawProblem } from "./page.js";
import { answerAsBuyer, findByPass, readPassFacts } from "./service.js";
import { resumeMessages, stopMessages } from "./stops.js";

const SWITCHES = { stop: stopMessages, resume: resumeMessages };
const formSchema = z.union([
  z.object({ answer, scheduledAt: z.string().optional() }),
  z.object({ messages: z.enum(Object.keys(SWITCHES)) }),
]);

const page = { config: { allow: PUBLIC }, schema: { hide: true }, bodyLimit: 1024 };

const ended = () =>
  new Refusal(
    404,
    "not_found",
    "This link has ended, or is not complete. Ask your agent for a new one.",
  );

const sendPage = (reply, html) => reply.type("text/html; charset=utf-8").send(html);

export default async (app) => {
  await app.register(formBody);
  app.decorateRequest("visit", null);

  const limitTo = (max, timeWindow, keyGenerator) => {
    const count = app.createRateLimit({ max, timeWindow, keyGenerator });
    return async (request) => {
      const { isExceeded, ttl } = await count(request);
      if (isExceeded)
        throw tooOften("That was a lot of tries. Wait a while, or call your agent.", ttl);
    };
  };
  // Many buyers share one address, so a link that works has an allowance of its own.
  const countOpening = limitTo(60, MINUTE, ({ visit, ip }) => visit?.id ?? ip);
  const countAnswer = limitTo(20, HOUR, ({ visit }) => visit.id);

  app.addHook("onRequest", async (request, reply) => {
    reply.headers(PAGE_HEADERS);
    request.visit = await findByPass(request.ctx, request.params.token);
    await countOpening(request);
    if (!request.visit) throw ended();
  });

  app.setErrorHandler((error, request, reply) =>
    sendPage(reply, drawProblem(refusalOf(error, request, reply).message, request.visit)),
  );

  const showPass = async ({ ctx, visit, headers }, reply, problem) => {
    const facts = await readPassFacts(ctx, visit);
    return sendPage(
      reply,
      drawPass(ctx, visit, { ...facts, problem, browser: headers["user-agent"] }),
    );
  };

  app.get("/pass/:token", page, (request, reply) => showPass(request, reply));

  app.get("/pass/:token/calendar.ics", page, ({ ctx, visit }, reply) =>
    sendCalendarFile(reply, { ...visit, id: hash("sha1", visit.id, "base64url") }, ctx.now),
  );

  const takeForm = async (request) => {
    const { ctx, visit, body } = request;
    const { data: form } = formSchema.safeParse(body);
    if (!form) throw invalid({ answer: "Choose one of the answers on this page." });
    if (form.messages) return SWITCHES[form.messages](ctx.db, visit);
    await countAnswer(request);
    return inTransaction(ctx, (inner) => answerAsBuyer(inner, visit.id, form));
  };

  app.post("/pass/:token", page, async (request, reply) => {
    try {
      await takeForm(request);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return showPass(request, reply, refusalOf(error, request, reply).message);
    }
    // So that reloading the page sends nothing again.
    const part = request.body.answer ? "answer" : "messages";
    return reply.redirect(`${request.visit.passUrl}#${part}`, 303);
  });
};
