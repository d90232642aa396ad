export default function MoneySummary() {
  return null;
}
