export { AppStack as default } from "@/screens/shell/app-stack";

// A deep link opens above the tabs, so Back has somewhere to go.
export const unstable_settings = { anchor: "(tabs)" };
