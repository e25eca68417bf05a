export { ImportScreen as default } from "@/screens/imports/import-screen";
