export default function LedgerList({ header }) {
  return header;
}
