// SCAFFOLD
export default function createFakeCalendar() {
  return {};
}
