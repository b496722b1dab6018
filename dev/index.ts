import { registerRootComponent } from "expo";
import { createElement, Fragment } from "react";

import { App } from "@/app/app";
import type { AppServices } from "@/src/services/app-services";
import { createDeviceServices } from "@/src/services/device-services";

import { createFakeAdProvider } from "./ads-fake";
import { devControls } from "./controls";
import { FakeInterstitial } from "./fake-ad-views";
import { injectFaults } from "./faulty-connection";
import { seedDatabase } from "./seed-database";

const deviceServices = createDeviceServices();
const adProvider = createFakeAdProvider(devControls);

const services: AppServices = {
  ...deviceServices,
  adProvider,
  // The native volume module is absent from Expo Go.
  getSystemVolume: async () => devControls.systemVolume,
  async openConnection() {
    const connection = await deviceServices.openConnection();
    if (devControls.seed) await seedDatabase(connection, devControls.seed);
    return injectFaults(connection, devControls);
  },
};

registerRootComponent(() =>
  createElement(
    Fragment,
    null,
    createElement(App, { services }),
    createElement(FakeInterstitial, { store: adProvider.interstitialStore }),
  ),
);
