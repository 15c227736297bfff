import { usePositionDescription, usePositionState } from '@/hooks/places/usePosition';
import { useUserArea } from '@/hooks/places/useUserArea';

import { Notice } from '../ui/Notice';

/** Says so when the banner's area is not where the phone is, although location is on. */
export function PositionNotice() {
  const { status } = usePositionState();
  const description = usePositionDescription();
  const hasArea = useUserArea().localCodes.length > 0;
  if (!hasArea || (status !== 'failed' && status !== 'abroad')) return null;
  return <Notice tone="neutral" icon="location-outline" text={description} />;
}
