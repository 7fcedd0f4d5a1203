import { findBillingProfile } from "../../models/billingProfiles.js";
import { findBusinessDetails } from "../../models/businessDetails.js";
import { insertReceipt } from "../../models/receipts.js";
import { findUser } from "../../models/users.js";

/** Stores the seller, buyer and item as they are now, so that later edits never alter a receipt. */
export const issueReceipt = async (trx, campaign, paymentId) => {
    const user = await findUser(trx, campaign.user_id);
    const profile = await findBillingProfile(trx, campaign.user_id);
    const { title, reference, destination, ad_budget_cents, fee_cents, total_cents } = campaign;
    await insertReceipt(trx, {
        payment_id: paymentId,
        seller: await findBusinessDetails(trx),
        buyer: {
            name: profile?.billing_name ?? user.display_name,
            country: profile?.country,
            tax_id: profile?.tax_id,
        },
        item: { title, reference, destination, ad_budget_cents, fee_cents, total_cents },
    });
};
