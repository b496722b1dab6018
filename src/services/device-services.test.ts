import { NativeModules } from "react-native";

jest.mock("expo-sqlite", () => ({}));
jest.mock("./device-tone-player", () => ({ createDeviceTonePlayer: jest.fn() }));

test("the connectivity check makes no network request", async () => {
  // Like iOS, this native module does not report reachability, which makes NetInfo poll by default.
  Object.assign(NativeModules.RNCNetInfo, {
    configure: jest.fn(),
    getCurrentState: async () => ({ type: "wifi", isConnected: true }),
  });
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
  const services = jest.requireActual("./device-services").createDeviceServices();

  expect(await services.isOnline()).toBe(true);
  expect(globalThis.fetch).not.toHaveBeenCalled();
});
