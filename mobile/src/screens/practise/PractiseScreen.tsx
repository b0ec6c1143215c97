export function PractiseScreen(): null {
  return null;
}
