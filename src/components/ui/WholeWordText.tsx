import { useState } from 'react';

import { TEXT_STYLES } from '@/theme/textStyles';

import { Typography, type TypographyProps } from './Typography';

/** In ems, slightly above the mean of long words in the bold weight. */
const CHARACTER_WIDTH = 0.62;

/** Follows the system's text size only as far as its longest word still fits on a line. */
export function WholeWordText(props: TypographyProps & { children: string }) {
  const { variant = 'body', children } = props;
  const [width, setWidth] = useState<number>();
  const wordLength = Math.max(1, ...children.split(/\s/).map((word) => word.length));
  const wordWidth = wordLength * CHARACTER_WIDTH * TEXT_STYLES[variant].fontSize;
  return (
    <Typography
      {...props}
      maxFontSizeMultiplier={width && Math.max(1, width / wordWidth)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    />
  );
}
