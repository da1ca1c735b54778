import { YStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";
import { Linking } from "react-native";

import { Banner } from "@/components";

import { getWebHost } from "../trainingItems";
import { LinkRow } from "./LinkRow";

export function TrainingWebLink({
  address,
  title,
}: {
  address: string;
  title: string | undefined;
}): ReactNode {
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  const host = getWebHost(address);
  if (!host) return <Banner tone="warning" message="This link isn't a web address." />;

  function openLink(): void {
    setHasOpenFailed(false);
    Linking.openURL(address).catch(() => setHasOpenFailed(true));
  }

  return (
    <YStack gap="md">
      <LinkRow title={title || "Open link"} subtitle={host} onPress={openLink} />
      {hasOpenFailed && <Banner tone="danger" message="This phone couldn't open the link." />}
    </YStack>
  );
}
