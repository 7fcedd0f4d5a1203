import { reloadAppAsync } from "expo";
import { Suspense } from "react";
import { ErrorBoundary } from "react-error-boundary";
import ActionButton from "../common/ActionButton";
import EmptyState from "../feedback/EmptyState";
import Spinner from "../feedback/Spinner";
import Screen from "./Screen";

const ScreenFailure = () => (
    <Screen title="Cuebrief">
        <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title="This screen didn't open"
            message="Check your connection, then reload. Nothing that you saved is lost."
        >
            <ActionButton label="Reload" needsConnection onPress={reloadAppAsync} />
        </EmptyState>
    </Screen>
);

/** Covers a lazy screen while it downloads, and any screen that fails to download or render. */
const ScreenBoundary = ({ children }) => (
    <ErrorBoundary FallbackComponent={ScreenFailure}>
        <Suspense fallback={<Spinner />}>{children}</Suspense>
    </ErrorBoundary>
);

export default ScreenBoundary;
