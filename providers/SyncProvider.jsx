export default function SyncProvider({ children }) {
  return children;
}
