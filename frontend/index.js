import { registerRootComponent } from "expo";
import { lazy } from "react";
import App from "./App";

const StripePaymentSheet = lazy(() => import("./src/components/payments/StripePaymentSheet"));

registerRootComponent(() => <App PaymentSheet={StripePaymentSheet} />);
