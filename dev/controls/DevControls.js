// SCAFFOLD
export default function DevControls() {
  return null;
}
