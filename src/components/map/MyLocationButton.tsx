import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Position } from '@/domain/places/geometry';
import { useLocationSetting } from '@/hooks/places/usePosition';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting } from '@/hooks/useUserData';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/toasts';
import { Typography } from '../ui/Typography';

export const MY_LOCATION_BUTTON_SIZE = 48;

/** Asks before it turns on a location setting that the user has turned off. */
export function MyLocationButton({ onLocate }: { onLocate(position: Position): void }) {
  const { t } = useTranslator();
  const colors = useColors();
  const { position } = useUserArea();
  const [isSettingOn] = useSetting('useLocation');
  const { setLocationEnabled } = useLocationSetting();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const closePrompt = () => setIsPromptOpen(false);

  async function locateUser(): Promise<void> {
    closePrompt();
    // The known position gives an immediate response, and the new fix then corrects it.
    if (position) onLocate(position);
    const fix = await setLocationEnabled(true);
    if (!fix.position) showToast({ text: t('map.noPosition') });
    else if (fix.position !== position) onLocate(fix.position);
  }

  return (
    <>
      <IconButton
        icon="locate"
        label={t('map.myLocation')}
        onPress={isSettingOn ? locateUser : () => setIsPromptOpen(true)}
        style={[styles.button, { backgroundColor: colors.card, boxShadow: colors.shadow }]}
      />
      {isPromptOpen && (
        <Sheet
          title={t('map.locationPrompt.title')}
          onClose={closePrompt}
          footer={
            <>
              <Button label={t('map.locationPrompt.confirm')} onPress={locateUser} />
              <Button label={t('common.cancel')} appearance="outlined" onPress={closePrompt} />
            </>
          }
        >
          <Typography>{t('map.locationPrompt.message')}</Typography>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: SPACE.md,
    right: SPACE.md,
    width: MY_LOCATION_BUTTON_SIZE,
    height: MY_LOCATION_BUTTON_SIZE,
    borderRadius: RADIUS.round,
  },
});
