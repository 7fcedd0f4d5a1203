import { z } from "zod";
import { QUEUE_VIEW_IDS } from "../queue.js";
import { campaignQuerySchema } from "./campaigns.js";
import { idSchema } from "./fields.js";

const queueViewSchema = z.enum(QUEUE_VIEW_IDS, "Choose a valid view.");

export const queueQuerySchema = campaignQuerySchema.extend({ view: queueViewSchema.optional() });

export const assignmentSchema = z.object({ assignee_id: idSchema.nullable() });
