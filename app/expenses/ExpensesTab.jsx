export default function ExpensesTab() {
  return null;
}
