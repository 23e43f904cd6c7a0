export { PageScreen as default } from "@/features/page/page-screen";
