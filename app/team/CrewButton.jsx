export default function CrewButton() {
  return null;
}
