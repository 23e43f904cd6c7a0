export { DeletedScreen as default } from "../../../../history/feed/deleted-screen";
