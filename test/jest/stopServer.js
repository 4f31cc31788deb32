export default function stopServer() {
  return globalThis.stopSharedServer();
}
