import { createContext } from "react";

/**
 * The component that collects a card. The entry point provides it, and Checkout mounts it with:
 *   attempt       the response of POST /campaigns/:id/pay: `{ payment, client_secret, publishable_key }`
 *   merchantName  the agency's name
 *   onClose       called once with `{ outcome: "succeeded" | "failed" | "cancelled", message? }`
 */
export const PaymentSheetContext = createContext(null);
