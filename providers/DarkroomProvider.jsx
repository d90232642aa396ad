export default function DarkroomProvider({ children }) {
  return children;
}
