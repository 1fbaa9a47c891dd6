// SCAFFOLD
export default function createFakeSharing() {
  return {};
}
