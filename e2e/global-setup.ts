export { default } from "@aiwiki/server/testing/vitest-global-setup";
