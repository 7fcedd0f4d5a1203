import { z } from "zod";
import { centsSchema, idSchema, pageQuerySchema } from "./fields.js";

export const paySchema = z.object({ expected_total_cents: centsSchema.optional() });

export const paymentQuerySchema = pageQuerySchema.extend({ campaign_id: idSchema.optional() });
