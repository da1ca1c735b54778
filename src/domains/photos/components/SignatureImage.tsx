import { View } from "@tamagui/core";
import type { ReactNode } from "react";

import type { PhotoView } from "@/sync";

import { PhotoImage } from "./PhotoImage";

const SIGNATURE_HEIGHT = 140;

export function SignatureImage({
  photo,
  signerName,
}: {
  photo: PhotoView;
  signerName: string;
}): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`Signature of ${signerName}`}
      height={SIGNATURE_HEIGHT}
      overflow="hidden"
      borderRadius="button"
      borderWidth={1}
      borderColor="border"
    >
      <PhotoImage photo={photo} />
    </View>
  );
}
