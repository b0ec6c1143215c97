import type { ComponentType, ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

interface ShapeProps {
  x: number;
  y: number;
  scale?: number;
}

/** The origin of `drawing` is the middle of its base, or its centre for a shape in the sky. */
function createShape(drawing: ReactNode): ComponentType<ShapeProps> {
  return function Shape({ x, y, scale = 1 }: ShapeProps): ReactNode {
    return <G transform={`translate(${x} ${y}) scale(${scale})`}>{drawing}</G>;
  };
}

/** Spans the canvas. The default `y` suits a canvas that is 120 units high. */
export function Ground({ y = 108 }: { y?: number }): ReactNode {
  return <Ellipse cx={100} cy={y} rx={99} ry={10} fill="#E6C892" />;
}

export const Sun = createShape(
  <>
    <Circle r={24} fill="#E9C468" opacity={0.3} />
    <Circle r={15} fill="#E9C468" />
  </>,
);

export const Moon = createShape(
  <Path d="M2-12a12 12 0 1 0 10 16a10 10 0 0 1-10-16Z" fill="#F6DE9A" />,
);

export const Star = createShape(
  <Path d="M0-5q1 4 5 5q-4 1-5 5q-1-4-5-5q4-1 5-5Z" fill="#F6DE9A" />,
);

export const Hill = createShape(
  <>
    <Path d="M-51 0q8-30 20-38q8-4 14-2q6-26 18-28q10-1 16 14q12 0 20 20L51 0Z" fill="#D2A56B" />
    <Path d="M1-68q10-1 16 14q12 0 20 20L51 0H5q8-22 2-36q4-16-6-32Z" fill="#B57A45" />
  </>,
);

export const Dune = createShape(
  <>
    <Path d="M-60 0C-36-6-24-30-4-30S34-8 60 0Z" fill="#E0B97C" />
    <Path d="M-4-30C16-30 34-8 60 0H0q22-8 10-17q-4-10-14-13Z" fill="#C9975A" />
  </>,
);

export const Palm = createShape(
  <>
    <Path d="M-4 0q3-28 0-54h5q5 26 3 54Z" fill="#9C6335" />
    <Path
      d="M-2-54q-18-4-23 14q10-10 23-14q18-4 23 14q-10-10-23-14q-7-12 0-22q7 10 0 22Z"
      fill="#25774A"
    />
    <Path d="M-2-54q-10-18-26-8q14 1 26 8q10-18 26-8q-14 1-26 8Z" fill="#2F9159" />
    <Path d="M-6-50v1M3-50v1" stroke="#E8A33D" strokeWidth={6} strokeLinecap="round" />
  </>,
);

export const Tree = createShape(
  <>
    <Path d="M-4 0q3-16 0-24l-14-18h5L0-29l12-14h5L4-24q-2 10 1 24Z" fill="#9C6335" />
    <Path d="M-32-38q-8-10 8-14q24-14 48 0q16 4 8 14Z" fill="#25774A" />
    <Path d="M-22-49q-4-9 9-10q12-9 24 0q14 1 10 10Z" fill="#5DB86F" />
  </>,
);

export const Shrub = createShape(
  <Path
    d="M0 0q-2-14-14-11q7 4 14 11q-6-14 2-20q5 10-2 20q4-13 15-10q-8 4-15 10Z"
    fill="#2F9159"
  />,
);

export const Tent = createShape(
  <>
    <Path d="M-28 0l5-17Q-8-22 0-35q8 13 23 18l5 17Z" fill="#FFF8E6" />
    <Path d="M-23-17Q-8-22 0-35q8 13 23 18Z" fill="#C8654A" />
    <Path d="M-9 0q7-7 9-17q2 10 9 17Z" fill="#6E4423" />
  </>,
);

export const Camel = createShape(
  <>
    <Path
      d="M-17-20q0-7 6-9q4-10 10-8q5 1 8 9q6 4 8-1l2-10q1-4 5-3l6 2q2 4-1 4h-5l-1 10q-2 10-12 11q-11 3-22 0q-4-1-4-5Z"
      fill="#9C6335"
    />
    <Path
      d="M-13-18l-3 9v9M-9-17v8l3 9M4-17l-1 9l-2 8M8-17l3 9v8"
      fill="none"
      stroke="#9C6335"
      strokeWidth={2.6}
      strokeLinecap="round"
    />
    <Path d="M-10-32q4-7 9-6q4 1 6 6v11h-15Z" fill="#14707A" />
    <Path d="M-10-24H5v3h-15Z" fill="#E9C468" />
  </>,
);

export const Sheep = createShape(
  <>
    <Path d="M-7-6h2v6h-2ZM4-6h2v6H4Z" fill="#6E4423" />
    <Path
      d="M-9-5a5 5 0 0 1-1-10a6 6 0 0 1 10-3a6 6 0 0 1 9 4a5 5 0 0 1-1 9q-8 3-17 0Z"
      fill="#FFF8E6"
    />
    <Path d="M5-16q6-5 10 0q4 6 0 6q-5 0-6-5Z" fill="#6E4423" />
  </>,
);

export const Well = createShape(
  <>
    <Path d="M-19-18v-30h4v4h30v-4h4v30h-4v-23H1v8h-2v-8h-14v23Z" fill="#9C6335" />
    <Path d="M-22-18h44v16q-22 7-44 0Z" fill="#B9AE9A" />
    <Ellipse cy={-18} rx={20.5} ry={4} fill="#7CCBE8" stroke="#CFC5B1" strokeWidth={3} />
    <Path d="M-17-9h10v4h-10ZM-2-6h10v4H-2ZM10-11h9v4h-9Z" fill="#CFC5B1" />
    <Path d="M-5-34H5l-1 9h-8Z" fill="#C8654A" />
  </>,
);
