import assert from "node:assert/strict";
import { test } from "node:test";
import { sampleCertificate } from "../server/test/support/certificates/index.js";
import { upload } from "../server/test/support/files.js";
import { createInstallation, preloading } from "./support/installation.js";
import { eventually } from "./support/eventually.js";

test(
  "a reading that a killed server had begun is finished by the next, unasked and with no network",
  { timeout: 180_000 },
  async (t) => {
    const installation = await createInstallation(t);
    const first = await installation.serve();
    const broker = await (await installation.businessOn(first)).signIn();
    const url = await upload(broker, await sampleCertificate({ reraNumber: "A52100004321" }));
    const rows = () =>
      installation.withDatabase((db) => db.selectFrom("readings").selectAll().execute());

    assert.equal((await broker.ok.get(`${url}/reading`)).state, "reading");
    await eventually(t, async () =>
      assert.ok((await rows())[0].heldUntil > new Date().toISOString()),
    );
    await first.stop("SIGKILL");
    assert.equal((await rows())[0].result, null);

    const second = await installation.serve(preloading("no-network.js"));
    await eventually(t, async () => assert.ok((await rows())[0].result));
    assert.equal((await second.as(broker).ok.get(`${url}/reading`)).reraNumber, "A52100004321");
  },
);
