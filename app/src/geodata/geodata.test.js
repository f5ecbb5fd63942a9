import { act, renderHook, waitFor } from "@testing-library/react-native";

import i18n from "~/i18n";

import createLateHook from "./createLateHook";
import useBorder from "./useBorder";
import useNearestPlace from "./useNearestPlace";

afterEach(() => jest.useRealTimers());

test("the border is unknown at first, and with no position", async () => {
  const { result, rerender } = renderHook(useBorder, {
    initialProps: { lat: 46.0207, lon: 7.7491 },
  });
  expect(result.current).toBeNull();
  await waitFor(() =>
    expect(result.current).toEqual({ inItaly: false, nearBorder: false }),
  );
  rerender({ lat: null, lon: null });
  expect(result.current).toBeNull();
});

test("the nearest place comes with its distance and direction, in each language", async () => {
  const { result } = renderHook(() =>
    useNearestPlace({ lat: 46.4983, lon: 11.74 }),
  );
  await waitFor(() =>
    expect(result.current).toMatch(
      /^\d\.\d\skm N of Campitello di Fassa \(TN\)$/,
    ),
  );
  await act(() => i18n.changeLanguage("it"));
  expect(result.current).toMatch(
    /^\d,\d\skm a N di Campitello di Fassa \(TN\)$/,
  );
});

test("a failed load is tried again, and the result is shared", async () => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const load = jest
    .fn()
    .mockRejectedValueOnce(new Error("offline"))
    .mockResolvedValue("data");
  const useData = createLateHook(load);
  const { result } = renderHook(useData);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(result.current).toBe("data");
  expect(renderHook(useData).result.current).toBe("data");
  expect(load).toHaveBeenCalledTimes(2);
});
