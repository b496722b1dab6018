import { PortalHost } from "@rn-primitives/portal";
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useSharedValue, withTiming } from "react-native-reanimated";

type OverlayHostValue = {
  /** The props that send an rn-primitives Portal to this host. */
  portalProps: { hostName: string; container: HTMLElement | null };
  /** The open overlays, bottom first. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
};

const OverlayHostContext = createContext<OverlayHostValue | null>(null);

export function useOverlayHost(): OverlayHostValue {
  const host = useContext(OverlayHostContext);
  if (!host) throw new Error("useOverlayHost was called outside OverlayHost");
  return host;
}

/**
 * Draws dialogs and sheets above `children`, and hides what they cover from screen readers. Each
 * native modal needs its own host, because on iOS the root host is under the modal.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const hostName = useId();
  const [container, setContainer] = useState<View | null>(null);
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const portalProps = { hostName, container: container as HTMLElement | null };

  return (
    <OverlayHostContext value={{ portalProps, overlayIds, setOverlayIds }}>
      <View ref={setContainer} className="flex-1">
        <View className="flex-1" collapsable={false} aria-hidden={overlayIds.length > 0}>
          {children}
        </View>
        <PortalHost name={hostName} />
      </View>
    </OverlayHostContext>
  );
}

/** The full-screen, dimmed layer of one dialog or sheet. */
export function OverlayLayer({ children }: { children: ReactNode }): ReactElement {
  const id = useId();
  const { overlayIds, setOverlayIds } = useOverlayHost();
  const isCovered = overlayIds.includes(id) && overlayIds.at(-1) !== id;

  useEffect(() => {
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((overlayId) => overlayId !== id));
  }, [id, setOverlayIds]);

  // An `entering` animation mounts its children invisible, and an invisible input takes no focus.
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: 180 })), [opacity]);

  return (
    <Animated.View aria-hidden={isCovered} style={[styles.layer, { opacity }]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    backgroundColor: "rgba(3, 7, 14, 0.6)",
    pointerEvents: "auto",
  },
});
