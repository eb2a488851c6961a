import { blockListQuery, blockSchema, releaseSchema } from "#rules/blocks";
import { acts, creates, reads } from "../../handlers.js";
import { seenUnitToBlock } from "../saves/seen.js";
import { block, blockPage } from "./replies.js";
import { blockUnit, getBlock, listBlocks, releaseBlock } from "./service.js";

export default async (app) => {
  app.post(
    "/units/:id/block",
    {
      config: { allow: "sell" },
      schema: { summary: "Block a unit for a lead", body: blockSchema, reply: block },
    },
    creates((ctx, { params, body }) => blockUnit(ctx, params.id, body), seenUnitToBlock),
  );

  app.get(
    "/blocks",
    {
      config: { allow: "seeBlocks" },
      schema: { summary: "Blocks, newest first", querystring: blockListQuery, reply: blockPage },
    },
    reads((ctx, { query }) => listBlocks(ctx, query)),
  );

  app.get(
    "/blocks/:id",
    { config: { allow: "seeBlocks" }, schema: { summary: "One block", reply: block } },
    reads((ctx, { params }) => getBlock(ctx, params.id)),
  );

  app.post(
    "/blocks/:id/release",
    {
      config: { allow: "seeBlocks" },
      schema: {
        summary: "Release a block. Staff give a reason",
        body: releaseSchema,
        reply: block,
      },
    },
    acts((ctx, { params, body }) => releaseBlock(ctx, params.id, body)),
  );
};
