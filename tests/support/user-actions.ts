import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { STEP_HEIGHT } from "@/components/setup/ruler-tape";

/** React applies effects only between steps. */
const STEP_MS = 250;

export async function advanceTime(durationS: number) {
  for (let remainingMs = Math.round(durationS * 1000); remainingMs > 0; remainingMs -= STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, STEP_MS)));
  }
}

/** Presses the topmost control with this name. No time passes. */
export async function pressControl(name: string | RegExp, role = "button") {
  await act(async () => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!));
}

export async function doublePressButton(name: string) {
  const button = screen.getByRole("button", { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function openTab(name: string) {
  await pressControl(name, "tab");
  await advanceTime(0.1);
}

export async function startDive(name = "Start") {
  await pressControl(name);
  // The worklets mock registers and activates the frame callback on zero-delay timers.
  await advanceTime(0.001);
}

export async function saveProfileAs(name: string) {
  await pressControl("Save as profile");
  fireEvent.changeText(screen.getByLabelText("Profile name"), name);
  await pressControl("Save");
}

export function getSlider(name: string) {
  return screen.getByRole("adjustable", { name });
}

/** Adjusts a slider or the ruler as a screen reader does. A negative `stepCount` lowers it. */
export async function adjustSlider(name: string, stepCount: number) {
  const nativeEvent = { actionName: stepCount > 0 ? "increment" : "decrement" };
  for (let index = 0; index < Math.abs(stepCount); index += 1) {
    await act(async () => fireEvent(getSlider(name), "accessibilityAction", { nativeEvent }));
  }
}

/** Sends one native gesture event. fireGestureHandler cannot leave a gesture unfinished. */
function emitGestureEvent(gestureId: string, event: { state: number; oldState?: number }) {
  const { handlerTag } = getByGestureTestId(gestureId);
  const eventName = "oldState" in event ? "onGestureHandlerStateChange" : "onGestureHandlerEvent";
  return act(async () => DeviceEventEmitter.emit(eventName, { handlerTag, ...event }));
}

export async function beginTouch(gestureId: string, event = {}) {
  await emitGestureEvent(gestureId, { ...event, oldState: State.UNDETERMINED, state: State.BEGAN });
  await emitGestureEvent(gestureId, { ...event, oldState: State.BEGAN, state: State.ACTIVE });
}

export async function moveTouch(gestureId: string, event: object) {
  await emitGestureEvent(gestureId, { ...event, state: State.ACTIVE });
  await advanceTime(0.05);
}

export function endTouch(gestureId: string, event = {}) {
  return emitGestureEvent(gestureId, { ...event, oldState: State.ACTIVE, state: State.END });
}

export async function tapGesture(gestureId: string) {
  await beginTouch(gestureId);
  await endTouch(gestureId);
}

/** Drags the tape down by `stepCount` grid steps, which raises the exit altitude. */
export async function dragRuler(stepCount: number, velocityY = 0) {
  await beginTouch("exit-ruler", { translationX: 0, translationY: 0 });
  await moveTouch("exit-ruler", { translationX: 0, translationY: stepCount * STEP_HEIGHT });
  await endTouch("exit-ruler", { velocityY });
  await advanceTime(1);
}

/** The readout is an animated TextInput, whose React props keep their first value. */
export function getReadoutText(): string {
  return screen.getByTestId("altitude-readout", { includeHiddenElements: true }).props
    .jestAnimatedProps.value.text;
}

export function getReadoutValue() {
  return Number(getReadoutText().replace(/\D/g, ""));
}

/** Fast-forwards under canopy until the summary shows. */
export async function flyToSummary() {
  while (!screen.queryByText("Landed")) {
    if (screen.queryByText("Fast-forward ×10")) await pressControl("Fast-forward ×10");
    await advanceTime(3);
    expect(screen.queryByText("Stop") ?? screen.queryByText("Landed")).toBeOnTheScreen();
  }
}
