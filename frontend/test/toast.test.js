import { act, renderHook } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { ToastProvider, useToast } from "../src/context/ToastContext";

test("a toast is announced explicitly only on iOS, which has no live regions", () => {
    const { result } = renderHook(useToast, { wrapper: ToastProvider });
    const expectedCalls = Platform.OS === "ios" ? [["Name changed."]] : [];

    act(() => result.current("Name changed."));

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expectedCalls);
});
