// SCAFFOLD
export default function createFakeLocation() {
  return {};
}
