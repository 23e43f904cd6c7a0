export { ConnectionsScreen as default } from "../../../../connections/connections-screen";
