import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { mergeClassNames } from "@/lib/class-names";

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClassNames("rounded-card border border-border bg-card p-4", className)}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card whose children are rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="overflow-hidden p-0">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
