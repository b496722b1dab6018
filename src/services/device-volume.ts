// This native module is absent from Expo Go, so only the release entry imports this file. Loading it
// sets the iOS audio category, which createDeviceTonePlayer then replaces.
import { getVolume } from "react-native-volume-manager";

export async function getSystemVolume(): Promise<number> {
  return (await getVolume()).volume;
}
