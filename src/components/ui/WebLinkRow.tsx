import { useNavigation } from '@react-navigation/native';

import type { Language } from '@/domain/text/language';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface WebLinkRowProps {
  url: string;
  title: string;
  subtitle?: string;
  titleLanguage?: Language;
}

/** Opens `url` in the in-app browser. */
export function WebLinkRow({ url, ...rowProps }: WebLinkRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      role="link"
      accessory={<Icon name="open-outline" size={18} />}
      onPress={() => navigation.navigate('WebPage', { url })}
    />
  );
}
