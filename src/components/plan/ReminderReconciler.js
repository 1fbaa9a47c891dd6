// SCAFFOLD
export default function ReminderReconciler() {
  return null;
}
