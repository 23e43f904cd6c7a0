// For test runners that can't load the server themselves. It prints its address as a line of JSON.
import { startTestServer } from "./test-server";

const server = await startTestServer();
console.log(JSON.stringify({ url: server.url, signUpCode: server.signUpCode }));
process.stdin.on("end", () => void server.close()).resume();
