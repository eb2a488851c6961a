import account from "./account/routes.js";
import leadActs from "./lead-acts/routes.js";
import leads from "./leads/routes.js";
import notices from "./notices/routes.js";
import projects from "./projects/routes.js";
import service from "./service/routes.js";
import signIn from "./sign-in/routes.js";

export const featureRoutes = [service, signIn, account, notices, projects, leads, leadActs];

/** What each kind of timer does: `kind: (ctx, {targetId, dueAt}) => …`, in one transaction. */
export const timerHandlers = {};
