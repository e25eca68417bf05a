export { ProfileSetupScreen as default } from "@/screens/profile/profile-setup-screen";
