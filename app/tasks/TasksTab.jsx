export default function TasksTab() {
  return null;
}
