/**
 * Jest and the preview run worklets as plain functions. On a phone, a worklet runs in another runtime
 * with a copy of its closure, and throws when it calls a function that is not a worklet.
 */

const worklets = new Set<Worklet>();

type Worklet = {
  __closure: Record<string, unknown>;
  __initData: { code: string; location: string };
};

// The worklets Babel plugin assigns this property to each function that it compiles.
// eslint-disable-next-line no-extend-native
Object.defineProperty(Function.prototype, "__workletHash", {
  configurable: true,
  set(value) {
    Object.defineProperty(this, "__workletHash", { value, enumerable: true });
    worklets.add(this);
  },
});

// eslint-disable-next-line @typescript-eslint/no-require-imports -- must load after the setter exists
const { visitAllScreens } = require("./support/visit-screens");

function listInvalidCalls({ __closure, __initData }: Worklet) {
  return (
    Object.entries(__closure)
      .filter(([name]) => new RegExp(`[^.\\w]${name}\\(`).test(__initData.code))
      // The worklets mock replaces scheduleOnRN with a plain function.
      .filter(([name, value]) => name !== "scheduleOnRN" && !worklets.has(value as Worklet))
      .map(([name]) => `${__initData.location}: ${name}`)
  );
}

test("every function that a worklet calls is a worklet, defined before its caller", async () => {
  await visitAllScreens();

  const ownWorklets = [...worklets].filter(
    ({ __initData }) => !__initData.location.includes("node_modules"),
  );

  expect(ownWorklets.map(({ __initData }) => __initData.location)).toContainEqual(
    expect.stringContaining("use-dive-clock"),
  );
  expect([...new Set(ownWorklets.flatMap(listInvalidCalls))]).toEqual([]);
});
