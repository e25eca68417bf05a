export { BlockedUsersScreen as default } from "@/screens/safety/blocked-users-screen";
