import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { rejectOnTimeout } from "./support/mockApi";
import { ARTIST } from "./support/records";
import { advanceTime, renderApp, resumeApp } from "./support/renderApp";

test("a request shows a spinner until its timeout of 20 seconds, then an error", async () => {
    await renderApp({ user: ARTIST, responses: { "GET /campaigns": rejectOnTimeout } });
    await advanceTime(19_000);
    expect(screen.getByLabelText("Loading")).toBeVisible();

    await advanceTime(2_000);

    expect(screen.getByText(/^The server took too long/)).toBeVisible();
});

test("a connection that returned in the background enables Create on resuming", async () => {
    await renderApp({ user: ARTIST, responses: { "GET /campaigns": [] } });
    act(() => onlineManager.setOnline(false));
    NetInfo.refresh.mockResolvedValueOnce({ isConnected: true });

    await resumeApp();

    expect(screen.getByRole("button", { name: "Create" })).toBeEnabled();
});
