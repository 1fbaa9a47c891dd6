// SCAFFOLD
export default function PlayerHost() {
  return null;
}
