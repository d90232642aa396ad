export default function PaymentsBlock() {
  return null;
}
