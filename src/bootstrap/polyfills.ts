import { getRandomValues } from "expo-crypto";

// Hermes has no Web Crypto, which uuid needs.
if (!("crypto" in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
