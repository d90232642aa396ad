export default function EvidenceTab() {
  return null;
}
