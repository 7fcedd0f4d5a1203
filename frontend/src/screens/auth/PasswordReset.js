import { useState } from "react";
import NewPasswordStep from "../../components/auth/NewPasswordStep";
import ResetRequestStep from "../../components/auth/ResetRequestStep";

const PasswordReset = ({ route }) => {
    const [email, setEmail] = useState(route.params?.email ?? "");
    const [hasCode, setHasCode] = useState(false);

    const openCodeStep = (values) => {
        setEmail(values.email);
        setHasCode(true);
    };

    return hasCode ? (
        <NewPasswordStep email={email} onBack={() => setHasCode(false)} />
    ) : (
        <ResetRequestStep email={email} onContinue={openCodeStep} />
    );
};

export default PasswordReset;
