import { XStack, YStack } from "@tamagui/stacks";
import { LinearGradient } from "expo-linear-gradient";
import { router, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Banner, Button, Icon, type IconName, Logo, Text } from "@/components";
import { useSession } from "@/domains/session";
import { SPACE, useColors } from "@/theme";

import { describeSessionEnd } from "../messages";

const MAX_CONTENT_WIDTH = 480;
const SHORT_SCREEN_HEIGHT = 680;

const FEATURES: { icon: IconName; label: string }[] = [
  { icon: "list-outline", label: "Guided\nchecklists" },
  { icon: "cloud-offline-outline", label: "Works\noffline" },
  { icon: "shield-checkmark-outline", label: "Ready for\nany audit" },
];

export function WelcomeScreen(): ReactNode {
  const colors = useColors();
  const { endCode } = useSession();
  const isFocused = useIsFocused();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <LinearGradient
      colors={[colors["navy-top"], colors.navy, colors["navy-bottom"]]}
      locations={[0, 0.45, 1]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={{ flex: 1, alignItems: "center" }}
    >
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView role="main" style={{ flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH }}>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerStyle={{
            flexGrow: 1,
            justifyContent: "center",
            gap: isShortScreen ? SPACE.lg : SPACE.xxl,
            padding: SPACE.lg,
          }}
        >
          <YStack alignItems="center" gap="sm">
            <Logo size={isShortScreen ? 80 : 120} isOnNavy />
            <Text
              role="heading"
              aria-level={1}
              variant="display"
              color="on-fill"
              fontSize={40}
              lineHeight="48px"
              letterSpacing={-1}
              marginTop="gutter"
              maxFontSizeMultiplier={1.1}
            >
              Roundmark
            </Text>
            <Text variant="title" weight="regular" color="navy-secondary" textAlign="center">
              Every check, at every site, on record.
            </Text>
          </YStack>
          {endCode ? <Banner tone="warning" {...describeSessionEnd(endCode)} /> : <FeatureTiles />}
        </ScrollView>
        <YStack gap="md" paddingHorizontal="lg" paddingBottom="lg">
          <Button
            label="Continue with email"
            trailingIcon="arrow-forward"
            onPress={() => router.navigate("/sign-in")}
          />
          <Button
            label="I have an invite"
            variant="onNavy"
            onPress={() => router.navigate("/invite")}
          />
        </YStack>
      </SafeAreaView>
    </LinearGradient>
  );
}

function FeatureTiles(): ReactNode {
  return (
    <XStack flexWrap="wrap" gap="md">
      {FEATURES.map(({ icon, label }) => (
        <YStack
          key={icon}
          flexGrow={1}
          minWidth="30%"
          alignItems="center"
          gap="sm"
          paddingHorizontal="xs"
          paddingVertical="gutter"
          borderRadius="sheet"
          borderWidth={1}
          borderColor="navy-border"
          backgroundColor="navy-tile"
        >
          <Icon name={icon} size={26} color="navy-accent" />
          <Text variant="label" color="on-fill" textAlign="center">
            {label}
          </Text>
        </YStack>
      ))}
    </XStack>
  );
}
