import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/app";
import { emptyAdProvider } from "@/src/services/ad-provider";
import { createDeviceServices } from "@/src/services/device-services";
import { getSystemVolume } from "@/src/services/device-volume";

const services = { ...createDeviceServices(), adProvider: emptyAdProvider, getSystemVolume };

registerRootComponent(() => createElement(App, { services }));
