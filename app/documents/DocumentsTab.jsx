export default function DocumentsTab() {
  return null;
}
