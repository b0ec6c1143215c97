export function StudentsScreen(): null {
  return null;
}
