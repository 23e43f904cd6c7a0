export { ConsentScreen as default } from "@/features/consent/consent-screen";
