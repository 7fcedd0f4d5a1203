import account from "./account.js";
import accounting from "./accounting.js";
import artwork from "./artwork.js";
import auth from "./auth.js";
import billing from "./billing.js";
import business from "./business.js";
import campaigns from "./campaigns.js";
import deletions from "./deletions.js";
import health from "./health.js";
import imports from "./imports.js";
import internalNotes from "./internalNotes.js";
import messages from "./messages.js";
import overview from "./overview.js";
import packages from "./packages.js";
import payments from "./payments.js";
import queue from "./queue.js";
import reports from "./reports.js";
import requests from "./requests.js";
import savedReplies from "./savedReplies.js";
import team from "./team.js";
import timeline from "./timeline.js";

// Express tries routes in order, so the most requested ones come first.
export const routes = [
    ...campaigns,
    ...timeline,
    ...messages,
    ...payments,
    ...reports,
    ...overview,
    ...artwork,
    ...requests,
    ...packages,
    ...auth,
    ...account,
    ...billing,
    ...business,
    ...queue,
    ...internalNotes,
    ...savedReplies,
    ...imports,
    ...accounting,
    ...deletions,
    ...team,
    ...health,
];
