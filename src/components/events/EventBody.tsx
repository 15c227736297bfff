import { View } from 'react-native';

import type { Language } from '@/domain/text/language';

import { Typography } from '../ui/Typography';

interface EventBodyProps {
  body: string;
  language: Language;
  /** True when each paragraph starts with a title line, as in weather warnings. */
  hasTitles?: boolean;
}

export function EventBody({ body, language, hasTitles }: EventBodyProps) {
  return body.split('\n\n').map((paragraph, index) => {
    const titleLength = hasTitles ? paragraph.indexOf('\n') : -1;
    return (
      <View key={index}>
        {titleLength > 0 && (
          <Typography variant="subheading" headingLevel={2} language={language}>
            {paragraph.slice(0, titleLength)}
          </Typography>
        )}
        <Typography variant="lead" language={language} selectable>
          {paragraph.slice(titleLength + 1)}
        </Typography>
      </View>
    );
  });
}
