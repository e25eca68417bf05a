export { ExportScreen as default } from "@/screens/imports/export-screen";
