import { min } from "date-fns/min";
import { subMinutes } from "date-fns/subMinutes";
import { listOpenPaymentIds } from "../../models/payments.js";
import { findSweepCheckpoint, updateSweepCheckpoint } from "../../models/sweepCheckpoint.js";
import { closeAttempt } from "./attempts.js";
import { applyProcessorEvent } from "./events.js";

// Covers clock skew, and events that the processor lists some time after it creates them.
const OVERLAP_MINUTES = 15;
const ATTEMPT_TIMEOUT_MINUTES = 60;
// Sweeps start every minute, and overlapping ones would occupy the job slots that mail needs.
const STEP_TIMEOUT_MS = 25_000;

const applyMissedEvents = async (context) => {
    const { db, logger, processor } = context;
    const startTime = subMinutes(await findSweepCheckpoint(db), OVERLAP_MINUTES);
    let sweptUntil = new Date();
    const events = await processor.listEventsSince(startTime);
    const deadline = Date.now() + STEP_TIMEOUT_MS;
    for (const event of events) {
        if (Date.now() > deadline) {
            sweptUntil = min([sweptUntil, event.createdAt]);
            break;
        }
        try {
            await applyProcessorEvent(context, event);
        } catch ({ stack }) {
            // One failing event must not block the others. The next sweep lists it again.
            logger.error({ event_id: event.id, stack }, "processor event failed");
            sweptUntil = min([sweptUntil, event.createdAt]);
        }
    }
    await updateSweepCheckpoint(db, sweptUntil);
};

const closeStaleAttempts = async (context) => {
    const attemptedBefore = subMinutes(new Date(), ATTEMPT_TIMEOUT_MINUTES);
    const deadline = Date.now() + STEP_TIMEOUT_MS;
    for (const paymentId of await listOpenPaymentIds(context.db, attemptedBefore)) {
        if (Date.now() > deadline) break;
        await closeAttempt(context, paymentId).catch(({ stack }) =>
            context.logger.error(
                { payment_id: paymentId, stack },
                "closing a stale attempt failed",
            ),
        );
    }
};

export const sweepPayments = async (context) => {
    await applyMissedEvents(context);
    await closeStaleAttempts(context);
};
