// SCAFFOLD
export default function createFakePushService() {
  return {};
}
