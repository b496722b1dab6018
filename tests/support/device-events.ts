import { act } from "@testing-library/react-native";
import { AppState, BackHandler, type AppStateStatus } from "react-native";

const appStateListeners = new Set<(status: AppStateStatus) => void>();
let backListeners: (() => boolean | null | undefined)[] = [];

/** Replaces AppState's and BackHandler's event sources with the functions of this module. */
export function installDeviceEvents() {
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  };
  BackHandler.addEventListener = (_type, listener) => {
    backListeners = [listener, ...backListeners];
    return {
      remove: () => void (backListeners = backListeners.filter((other) => other !== listener)),
    };
  };
}

export function countDeviceListeners() {
  return appStateListeners.size + backListeners.length;
}

export function setAppState(status: AppStateStatus) {
  return act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}

/** As on Android, the last listener is called first, until one returns true. */
export function pressAndroidBack() {
  return act(async () => void backListeners.some((listener) => listener()));
}
