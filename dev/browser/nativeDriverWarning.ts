const WARNING_PREFIX = 'Animated: `useNativeDriver` is not supported';

/** A browser has no native driver; react-native-web animates in JavaScript and warns about it. */
export function ignoreNativeDriverWarning(): void {
  const printWarning = console.warn;
  console.warn = (...values: unknown[]) => {
    if (!String(values[0]).startsWith(WARNING_PREFIX)) {
      printWarning(...values);
    }
  };
}
