import 'react-native-svg';

// The per-icon source files of phosphor-react-native pass this prop.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
