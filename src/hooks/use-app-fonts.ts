import { Solway_700Bold } from "@expo-google-fonts/solway/700Bold";
import { Solway_800ExtraBold } from "@expo-google-fonts/solway/800ExtraBold";
import { SpaceMono_700Bold } from "@expo-google-fonts/space-mono/700Bold";
import { useFonts } from "expo-font";

/** Returns true once loading has ended. After a failure, text falls back to the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Solway_700Bold,
    Solway_800ExtraBold,
    SpaceMono_700Bold,
    NotoSerifKR_900Black: require("@/assets/fonts/NotoSerifKR-Black-subset.ttf"),
  });
  return isLoaded || error !== null;
}
