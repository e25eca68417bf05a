export { MeScreen as default } from "@/screens/profile/me-screen";
