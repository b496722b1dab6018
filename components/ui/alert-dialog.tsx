import * as AlertDialogPrimitive from "@rn-primitives/alert-dialog";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";

import { Button } from "./button";
import { Card } from "./card";
import { OverlayLayer, useOverlayHost } from "./overlay-host";
import { useScreenInsets } from "./screen";
import { Text } from "./text";

type Action = { label: string; onPress(): void };

type Props = {
  title: string;
  description?: string;
  confirmAction: Action & { isDestructive?: boolean; isDisabled?: boolean };
  cancelAction: Action;
  /** Handles Android back and the screen reader's escape gesture. Without it they do nothing. */
  onDismiss?(): void;
  children?: ReactNode;
};

/** The dialog is open for as long as it is mounted. */
export function AlertDialog({
  title,
  description,
  confirmAction,
  cancelAction,
  onDismiss,
  children,
}: Props): ReactElement {
  const { portalProps } = useOverlayHost();
  const { top, bottom } = useScreenInsets();

  return (
    <AlertDialogPrimitive.Root open onOpenChange={() => onDismiss?.()} style={styles.root}>
      <AlertDialogPrimitive.Portal {...portalProps}>
        <OverlayLayer>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
            >
              <AlertDialogPrimitive.Content style={styles.panel}>
                <Card className="gap-4 rounded-panel p-5">
                  <View className="gap-1.5">
                    <AlertDialogPrimitive.Title asChild>
                      <Text variant="section">{title}</Text>
                    </AlertDialogPrimitive.Title>
                    {description ? (
                      <AlertDialogPrimitive.Description asChild>
                        <Text variant="body" color="muted-foreground">
                          {description}
                        </Text>
                      </AlertDialogPrimitive.Description>
                    ) : null}
                  </View>
                  {children}
                  <View className="flex-row flex-wrap-reverse gap-2">
                    <Button variant="outline" className="min-w-[45%] grow" {...cancelAction} />
                    <Button
                      variant={confirmAction.isDestructive ? "destructive" : "primary"}
                      className="min-w-[45%] grow"
                      label={confirmAction.label}
                      disabled={confirmAction.isDisabled}
                      onPress={confirmAction.onPress}
                    />
                  </View>
                </Card>
              </AlertDialogPrimitive.Content>
            </ScrollView>
          </KeyboardAvoidingView>
        </OverlayLayer>
      </AlertDialogPrimitive.Portal>
    </AlertDialogPrimitive.Root>
  );
}

const styles = StyleSheet.create({
  // Root renders an empty view, which would otherwise take a gap in its parent's layout.
  root: { position: "absolute" },
  fill: { flex: 1 },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 20 },
  panel: { width: "100%", maxWidth: 380, outlineWidth: 0 },
});
