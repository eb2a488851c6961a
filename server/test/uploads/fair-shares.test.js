import assert from "node:assert/strict";
import { once } from "node:events";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { DAILY_UPLOADS, FILE_LIMITS, uploadIdOf } from "#rules/files";
import { updateRow } from "../../src/db/rows.js";
import { assertRefused, countStatuses } from "../support/client.js";
import { makeHeavyPdf, makePdf, multipartOf, sendFile, uploadPdf } from "../support/files.js";
import { listening, startSending, untilIncoming, untilRead } from "../support/sending.js";
import { worldFor } from "../support/world.js";

const LONG = { timeout: 90_000 };
const times = (count, make) => Array.from({ length: count }, make);

const cutAll = async (world, held) => {
  await Promise.all(held.map((sending) => sending.cut()));
  await untilIncoming(world, 0);
};

test(
  "heavy files hold up no ordinary one, and are let go when their sender leaves",
  LONG,
  async (t) => {
    const { world, origin } = await listening(t);
    const [firm, newcomer] = [await world.firm(), await world.signIn()];
    const heavy = await multipartOf(await makeHeavyPdf());
    const held = [await world.signIn(), await world.firm()].flatMap(({ token }) =>
      times(6, () => startSending(origin, token, heavy, heavy.payload.length)),
    );
    await untilIncoming(world, held.length);
    await Promise.all([uploadPdf(firm), uploadPdf(newcomer)]);
    // Cutting insists that not one of them has been answered yet.
    await cutAll(world, held);
  },
);

test("one account cannot take every place for uploads", LONG, async (t) => {
  const { world, origin } = await listening(t);
  const [greedy, other, pdf] = [await world.firm(), await world.firm(), await makePdf()];
  const body = await multipartOf(pdf);
  const held = times(FILE_LIMITS.atOncePerAccount, () =>
    startSending(origin, greedy.token, body, 500),
  );
  await untilIncoming(world, held.length);
  assertRefused(await sendFile(greedy, pdf), 429);
  assert.equal((await sendFile(other, pdf)).status, 201);

  await cutAll(world, held);
  await uploadPdf(greedy);
});

test("new numbers that hold all they can leave room for firms and newcomers", LONG, async (t) => {
  const { world, origin } = await listening(t);
  const [firm, pdf] = [await world.firm(), await makePdf()];
  const body = await multipartOf(pdf);
  const holders = await Promise.all(times(3, () => world.signIn()));
  const held = times(FILE_LIMITS.atOnceForAnyone, (_, index) =>
    startSending(origin, holders[index % 3].token, body, 500),
  );
  await untilIncoming(world, held.length);
  assertRefused(await sendFile(holders[0], pdf), 429);
  assert.deepEqual(countStatuses(await Promise.all(times(5, () => sendFile(firm, pdf)))), {
    201: 5,
  });
  await uploadPdf(await world.signIn());
  await cutAll(world, held);
});

test("a sender who dawdles is told why and dropped, wherever it stops", LONG, async (t) => {
  const { world, origin } = await listening(t, { slowestSender: { bytes: 50, milliseconds: 200 } });
  const body = await multipartOf(await makePdf({ bytes: 200_000 }));
  const stopAt = async (bytes, token = world.staff.token) => {
    const { outgoing, response } = startSending(origin, token, body, bytes);
    const [socket] = await once(outgoing, "socket");
    const closed = new Promise((resolve) => socket.on("close", resolve));
    const { code } = await json(await response);
    await closed;
    return code;
  };
  assert.deepEqual(await Promise.all([stopAt(10), stopAt(150_000), stopAt(10, "expired")]), [
    "too_slow",
    "too_slow",
    "unauthorised",
  ]);
  await untilIncoming(world, 0);
});

test(
  "a slow but steady sender is kept, and so is one who waits for the server",
  LONG,
  async (t) => {
    const { world, origin } = await listening(t, {
      slowestSender: { bytes: 50, milliseconds: 400 },
    });
    const body = await multipartOf(await makePdf({ bytes: 10_000 }));
    const { keep } = world.files;
    t.mock.method(world.files, "keep", (id) => {
      t.mock.timers.tick(900);
      return keep(id);
    });
    t.mock.timers.enable({ apis: ["setInterval"] });
    const { outgoing, response } = startSending(origin, world.staff.token, body, 250);
    const [{ socket }] = await once(world.app.server, "request");
    await untilIncoming(world, 1);
    for (let sent = 250; sent < body.payload.length; sent += 250) {
      const piece = body.payload.subarray(sent, sent + 250);
      outgoing.write(piece);
      await untilRead(socket, socket.bytesRead + piece.length);
      t.mock.timers.tick(400);
    }
    outgoing.end();
    assert.equal((await response).statusCode, 201);
  },
);

test("each account has a daily allowance in bytes, which uploads at once cannot pass", async (t) => {
  const world = await worldFor(t);
  const pdf = await makePdf({ bytes: 100_000 });
  const [owner, applicant] = [await world.firm(), await world.signIn()];
  world.travelTo("2030-01-08T23:00:00+05:30");
  for (const [standing, client] of Object.entries({ staff: world.staff, owner, applicant })) {
    const { bytes } = DAILY_UPLOADS[standing];
    await updateRow(world.db, "uploads", uploadIdOf(await uploadPdf(client)), {
      bytes: bytes - 2 * pdf.length,
    });
    const replies = await Promise.all(times(4, () => sendFile(client, pdf)));
    assert.deepEqual(countStatuses(replies), { 201: 2, 429: 2 });
    const refused = await sendFile(client, pdf);
    assert.match(refused.body.message, new RegExp(`${bytes / 1024 / 1024} MB a day`));
    assert.equal(refused.headers["retry-after"], "3600");
  }
  await untilIncoming(world, 0);
  world.travelTo("2030-01-09T00:00:00+05:30");
  await uploadPdf(owner);
});
