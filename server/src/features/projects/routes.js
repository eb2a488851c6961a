import { projectListQuery, projectSchema } from "#rules/projects";
import { acts, creates, reads } from "../../handlers.js";
import { seenProject } from "../saves/seen.js";
import { project, projectPage } from "./replies.js";
import { createProject, editProject, getProject, listProjects } from "./service.js";

export default async (app) => {
  app.post(
    "/projects",
    {
      config: { allow: "publish" },
      schema: { summary: "Create a project", body: projectSchema, reply: project },
    },
    creates((ctx, { body }) => createProject(ctx, body)),
  );

  app.get(
    "/projects",
    {
      config: { allow: "work" },
      schema: { summary: "Projects", querystring: projectListQuery, reply: projectPage },
    },
    reads((ctx, { query }) => listProjects(ctx, query)),
  );

  app.get(
    "/projects/:id",
    { config: { allow: "work" }, schema: { summary: "One project", reply: project } },
    reads((ctx, { params }) => getProject(ctx, params.id)),
  );

  app.patch(
    "/projects/:id",
    {
      config: { allow: "publish" },
      schema: { summary: "Edit a project", body: projectSchema.partial(), reply: project },
    },
    acts((ctx, { params, body }) => editProject(ctx, params.id, body), seenProject),
  );
};
