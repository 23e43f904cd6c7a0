const { once } = require("node:events");

module.exports = async function stopServer() {
  const server = globalThis.testServer;
  server.stdin.end();
  if (server.exitCode === null) await once(server, "exit");
};
