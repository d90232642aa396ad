export default function MaterialsTab() {
  return null;
}
