export { AppTabs as default } from "@/screens/shell/app-tabs";
