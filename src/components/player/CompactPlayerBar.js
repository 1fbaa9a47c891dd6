// SCAFFOLD
export default function CompactPlayerBar() {
  return null;
}
