import type { JumpConfig } from "./jump";

export type Profile = {
  id: string;
  name: string;
  config: JumpConfig;
  createdAt: string;
  lastUsedAt: string;
};
