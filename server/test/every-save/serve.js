// The server behind app/test/every-save.test.js. Asked for a hook's name, it prepares that hook's
// rows, and answers with who saves, and what.
import { startWorld } from "../support/world.js";
import { ROWS, setScene } from "./rows.js";

const world = await startWorld({ environment: { REQUESTS_PER_MINUTE: "1000000" } });
const scene = await setScene(world);

const prepare = async (hook) => {
  const saves = [];
  for (const [, given] of ROWS.filter(([name]) => name === hook)) {
    const { by, args = [], input } = await given(scene);
    saves.push({ token: by.token, args, input });
  }
  return saves;
};

process.on("message", (hook) =>
  prepare(hook).then(
    (saves) => process.send({ saves }),
    (error) => process.send({ failure: error.stack }),
  ),
);
process.on("disconnect", world.close);
process.send({ origin: await world.app.listen({ host: "127.0.0.1", port: 0 }) });
