// SCAFFOLD
export default function useBookingsBadgeCount() {
  return 0;
}
