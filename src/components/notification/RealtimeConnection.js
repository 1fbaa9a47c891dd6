// SCAFFOLD
export default function RealtimeConnection() {
  return null;
}
