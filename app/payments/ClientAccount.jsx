export default function ClientAccount() {
  return null;
}
