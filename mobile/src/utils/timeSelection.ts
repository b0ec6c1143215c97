export interface TimeSelection {
  /** From 0 to 23, in ascending order. */
  hours: number[];
  minute: number;
}

export const EMPTY_TIME_SELECTION: TimeSelection = { hours: [], minute: 0 };

export function padTimePart(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns one `HH:mm` per selected hour. */
export function listStartTimes({ hours, minute }: TimeSelection): string[] {
  return hours.map(hour => `${padTimePart(hour)}:${padTimePart(minute)}`);
}

/** Adds or removes `value`, keeping `values` in ascending order. */
export function toggleValue(values: number[], value: number): number[] {
  return values.includes(value)
    ? values.filter(otherValue => otherValue !== value)
    : [...values, value].sort((first, second) => first - second);
}
