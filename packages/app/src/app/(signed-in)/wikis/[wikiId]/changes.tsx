export { ChangesScreen as default } from "../../../../history/feed/changes-screen";
