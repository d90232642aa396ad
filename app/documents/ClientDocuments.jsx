export default function ClientDocuments() {
  return null;
}
