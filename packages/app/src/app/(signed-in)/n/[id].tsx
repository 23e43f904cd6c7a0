export { NodeAddressScreen as default } from "@/shell/node-address-screen";
