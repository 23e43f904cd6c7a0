const { spawn } = require("node:child_process");
const { createInterface } = require("node:readline");

/** One real server for the whole run. Workers start later, so they inherit its address. */
module.exports = async function startServer() {
  const script = require.resolve("@aiwiki/server/testing/serve-until-stdin-ends");
  const server = spawn(process.execPath, ["--import", "tsx", script], {
    stdio: ["pipe", "pipe", "inherit"],
  });
  globalThis.testServer = server;
  process.env.TEST_SERVER = await new Promise((resolve, reject) => {
    createInterface(server.stdout).once("line", resolve);
    server.once("exit", () => reject(new Error("The test server did not start.")));
  });
};
