import {type ReactElement, useRef, useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';

import {FieldFrame} from '../../../components/form/FieldFrame';
import {TextField} from '../../../components/form/TextField';
import {Notice} from '../../../components/Notice';
import {normalizePostcode, type PinValues} from '../../../features/editor/locationSchema';
import {lookUpPostcode, type PostcodeLookup} from '../../../features/editor/lookUpPostcode';
import type {Coordinates} from '../../../services/location';
import {useAppDispatch} from '../../../store/hooks';
import {PinCard} from './PinCard';

interface LookupStatus extends PostcodeLookup {
  isPending?: boolean;
  /** The pin that the lookup replaced, which may have been the more exact of the two. */
  previousPoint?: Coordinates | null;
}

/** Sets `lat` and `lng`, by postcode or on a map, in the form of the enclosing `FormProvider`. */
export function PinFields(): ReactElement {
  const dispatch = useAppDispatch();
  const {control} = useFormContext<PinValues>();
  const {
    field: {value: lat, onChange: setLat},
    fieldState,
  } = useController({control, name: 'lat'});
  const {value: lng, onChange: setLng} = useController({control, name: 'lng'}).field;
  const [status, setStatus] = useState<LookupStatus | null>(null);
  const pendingPostcode = useRef<string | null>(null);
  const previousPoint = status?.previousPoint ?? null;
  const isLookingUp = status?.isPending === true;
  const point = lat === null || lng === null ? previousPoint : {lat, lng};

  function movePin(nextPoint: Coordinates | null): void {
    pendingPostcode.current = null;
    setStatus(null);
    setLng(nextPoint?.lng ?? null);
    setLat(nextPoint?.lat ?? null);
  }

  async function movePinToPostcode(text: string): Promise<void> {
    const postcode = normalizePostcode(text);
    if (postcode === null) {
      movePin(point);
      return;
    }
    // The form has no point during the lookup, so it cannot save a new postcode with the old pin.
    movePin(null);
    pendingPostcode.current = postcode;
    setStatus({
      tone: 'neutral',
      message: `Looking up ${postcode}…`,
      isPending: true,
      previousPoint: point,
    });
    const lookup = await dispatch(lookUpPostcode(postcode));
    if (pendingPostcode.current === postcode) {
      movePin(lookup.place ?? point);
      setStatus({...lookup, previousPoint: lookup.place && point});
    }
  }

  return (
    <>
      <TextField
        control={control}
        name="postcode"
        label="Postcode"
        kind="postcode"
        onChangeText={movePinToPostcode}
      />
      {status && (
        <Notice
          icon="map-marker-outline"
          tone={status.tone}
          message={status.message}
          action={
            previousPoint && !isLookingUp
              ? {label: 'Put it back', onPress: () => movePin(previousPoint)}
              : undefined
          }
        />
      )}
      <FieldFrame
        label="On the map"
        errorMessage={
          fieldState.error && (isLookingUp ? 'Wait for the pin to move.' : fieldState.error.message)
        }>
        <PinCard point={point} onChange={movePin} />
      </FieldFrame>
    </>
  );
}
