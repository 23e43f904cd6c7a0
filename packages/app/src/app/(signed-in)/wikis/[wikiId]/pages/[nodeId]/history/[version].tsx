export { VersionScreen as default } from "../../../../../../../history/version-screen";
