import { useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { getMunicipalityName } from '@/domain/places/municipalities';
import {
  type FollowedPlace,
  getPlaceName,
  MAX_FOLLOWED_PLACES,
  MAX_PLACE_LABEL_LENGTH,
} from '@/domain/places/userArea';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserDataDispatch } from '@/hooks/useUserData';
import { removeFollowedPlace, saveFollowedPlace } from '@/redux/slices/placesSlice';

import { ControlledTextField } from '../form/ControlledTextField';
import { FormSheet } from '../form/FormSheet';
import { createSchemaResolver } from '../form/schemaResolver';
import { SwitchRow } from '../form/SwitchRow';
import { Button } from '../ui/Button';
import { showToast } from '../ui/toasts';

interface FollowedPlaceFormProps {
  municipalityCode: string;
  onSaved(): void;
  onClose(): void;
}

/** Follows a municipality, or edits it when it is followed already. */
export function FollowedPlaceForm({ municipalityCode, onSaved, onClose }: FollowedPlaceFormProps) {
  const { t } = useTranslator();
  const dispatch = useUserDataDispatch();
  const { store } = useRuntime();
  const savedPlace = useUserArea().followedPlaces.find(
    (place) => place.municipalityCode === municipalityCode,
  );

  const limit = MAX_PLACE_LABEL_LENGTH;
  const schema = z.object({
    label: z.string().trim().max(limit, t('common.tooLong', { limit })),
    notify: z.boolean(),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(schema),
    defaultValues: { label: savedPlace?.label ?? '', notify: savedPlace?.notify ?? true },
  });
  const notifyField = useController({ control, name: 'notify' }).field;

  const savePlace = handleSubmit((values) => {
    dispatch(saveFollowedPlace({ municipalityCode, ...values }));
    onSaved();
  });

  function restorePlace(place: FollowedPlace) {
    dispatch(saveFollowedPlace(place));
    if (store.getState().places.followedPlaces.includes(place)) return;
    showToast({ text: t('places.followed.limitReached', { limit: MAX_FOLLOWED_PLACES }) });
  }

  function removePlace(place: FollowedPlace) {
    dispatch(removeFollowedPlace(municipalityCode));
    onClose();
    showToast({
      text: t('places.followed.removed', { name: getPlaceName(place) }),
      onUndo: () => restorePlace(place),
    });
  }

  return (
    <FormSheet
      title={getMunicipalityName(municipalityCode)}
      isDirty={formState.isDirty}
      onSubmit={savePlace}
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="label"
        label={t('places.followed.label')}
        placeholder={t('places.followed.labelExample')}
      />
      <SwitchRow
        title={t('places.followed.notify')}
        value={notifyField.value}
        onChange={notifyField.onChange}
      />
      {savedPlace && (
        <Button
          appearance="destructiveText"
          label={t('places.followed.remove')}
          onPress={() => removePlace(savedPlace)}
        />
      )}
    </FormSheet>
  );
}
