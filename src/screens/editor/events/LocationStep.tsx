import {type ReactElement, useEffect, useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import type {EditorVenue} from '../../../api/generated';
import {Button} from '../../../components/Button';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {buildOptions} from '../../../components/form/options';
import {SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import type {EventValues} from '../../../features/editor/eventSchema';
import {listOrganiserOptions} from '../../../features/editor/eventValues';
import {useAppNavigation} from '../../../navigation/routes';
import {useServices} from '../../../services/ServicesProvider';
import {PinFields} from '../location/PinFields';

const LOCATION_OPTIONS = buildOptions({venue: 'At the venue', elsewhere: 'Elsewhere'});

/** An organiser that the user adds from here is selected once it has been saved. */
function OrganiserField({venue}: {venue: EditorVenue}): ReactElement {
  const navigation = useAppNavigation();
  const {generateUuid} = useServices();
  const {control, setValue} = useFormContext<EventValues>();
  const [draftId, setDraftId] = useState<string | null>(null);
  const addedId = venue.organisers.find(({id}) => id === draftId)?.id;

  useEffect(() => {
    if (addedId !== undefined) {
      setValue('organiserId', addedId, {shouldDirty: true, shouldValidate: true});
    }
  }, [addedId, setValue]);

  function addOrganiser(): void {
    const organiserId = generateUuid();
    setDraftId(organiserId);
    navigation.navigate('EditOrganiser', {venueId: venue.id, organiserId, isNew: true});
  }

  return (
    <View>
      <SelectField
        control={control}
        name="organiserId"
        label="Organiser"
        options={listOrganiserOptions(venue)}
      />
      <Button
        label="Add an organiser"
        icon="plus"
        variant="plain"
        onPress={addOrganiser}
        style={styles.addButton}
      />
    </View>
  );
}

export function LocationStep({venue}: {venue: EditorVenue}): ReactElement {
  const {control} = useFormContext<EventValues>();
  const locationKind = useWatch({control, name: 'locationKind'});
  return (
    <>
      <ChoiceField control={control} name="locationKind" label="Where" options={LOCATION_OPTIONS} />
      {locationKind === 'venue' ? (
        <ListGroup>
          <ListRow
            icon="map-marker-outline"
            title={venue.name}
            subtitle={[venue.address, venue.town].filter(Boolean).join(', ')}
          />
        </ListGroup>
      ) : (
        <>
          <TextField
            control={control}
            name="locationText"
            label="Name and address"
            placeholder="Village Hall, High Street, Reeth"
            autoCapitalize="words"
          />
          <PinFields />
        </>
      )}
      <OrganiserField venue={venue} />
    </>
  );
}

const styles = StyleSheet.create({
  addButton: {alignSelf: 'flex-start', paddingHorizontal: 0},
});
