/** Checks the output of `npm run export:release` and the native configuration. Runs in node:test. */
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";

const nativeConfig = JSON.parse(
  execSync("expo config --type introspect --json", { encoding: "utf8" }),
)._internal.modResults;
const { manifest } = nativeConfig.android.manifest;
const { infoPlist } = nativeConfig.ios;

function readSourceMap(platform: string): { sources: string[]; sourcesContent: string[] } {
  const directory = `dist/_expo/static/js/${platform}`;
  const mapName = readdirSync(directory).find((name) => name.endsWith(".map"));
  return JSON.parse(readFileSync(`${directory}/${mapName}`, "utf8"));
}

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle contains the compiled class names`, () => {
    const { sources, sourcesContent } = readSourceMap(platform);
    const stylesIndex = sources.findIndex((source) => source.endsWith(`.cache/${platform}.js`));

    assert.match(sourcesContent[stylesIndex], /"rounded-card"/);
  });

  test(`the ${platform} bundle contains nothing from dev/ or the tests`, () => {
    const { sources } = readSourceMap(platform);

    assert.ok(sources.includes("/src/services/ad-provider.ts"));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|tests|e2e|bench)\/|altidrill-dev/.test(source)),
      [],
    );
  });
}

test("Android has no microphone, location, storage, overlay or background permission", () => {
  const permissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

  assert.deepEqual(permissions.sort(), ["INTERNET", "MODIFY_AUDIO_SETTINGS", "VIBRATE"]);
});

test("Android declares no service", () => {
  assert.deepEqual(manifest.application[0].service ?? [], []);
});

test("Android backup is off", () => {
  assert.equal(manifest.application[0].$["android:allowBackup"], "false");
});

test("iOS has no permission prompt and no background mode", () => {
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key)),
    [],
  );
});
