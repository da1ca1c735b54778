import { type ReactNode, useState } from "react";

import { Icon, Sheet, Touchable } from "@/components";
import { RADIUS, useColors } from "@/theme";

import { BillingControls } from "./BillingControls";
import { PushEvents } from "./PushEvents";
import { TestLogins } from "./TestLogins";

/** A tab on the screen's edge that opens the developer tools. */
export function DevMenu(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label="Dev menu"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={{
          position: "absolute",
          top: "45%",
          right: 0,
          paddingVertical: 16,
          paddingHorizontal: 2,
          borderTopLeftRadius: RADIUS.input,
          borderBottomLeftRadius: RADIUS.input,
          backgroundColor: useColors()["neutral-solid"],
        }}
      >
        <Icon name="build" size={14} color="on-fill" />
      </Touchable>
      <Sheet isOpen={isOpen} title="Dev menu" onClose={closeMenu}>
        <TestLogins onSignedIn={closeMenu} />
        <BillingControls />
        <PushEvents onSent={closeMenu} />
      </Sheet>
    </>
  );
}
