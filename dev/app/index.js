import App from "@cuebrief/frontend/App";
import { registerRootComponent } from "expo";
import FakePaymentSheet from "./FakePaymentSheet";

registerRootComponent(() => <App PaymentSheet={FakePaymentSheet} />);
