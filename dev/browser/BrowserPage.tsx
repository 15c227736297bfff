import { ScrollContent } from '@/components/layout/ScrollScreen';
import { Notice } from '@/components/ui/Notice';
import type { BrowserViewProps } from '@/services/services';

/** Stands in for the in-app browser, since the sources do not allow their pages in a frame. */
export function BrowserPage({ url }: BrowserViewProps) {
  return (
    <ScrollContent>
      <Notice title="On a phone, this page opens here" text={url} />
    </ScrollContent>
  );
}
