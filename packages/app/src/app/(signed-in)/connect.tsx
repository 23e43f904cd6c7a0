export { ConsentScreen as default } from "../../consent/consent-screen";
