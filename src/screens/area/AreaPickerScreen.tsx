import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {KeyboardAvoidingScreen} from '../../components/KeyboardAvoidingScreen';
import {ScrollBody} from '../../components/ScrollBody';
import {SearchField} from '../../components/SearchField';
import {StackHeader} from '../../components/StackHeader';
import {
  type AreaSelection,
  selectActiveArea,
  selectPreviousArea,
  setActiveArea,
} from '../../features/area/areaSlice';
import {findBestPlace} from '../../features/area/findBestPlace';
import {useDeviceLocator} from '../../features/area/useDeviceLocator';
import {usePlaceSearch} from '../../features/places/usePlaceSearch';
import {selectSavedAreas} from '../../features/saves/selectors';
import {DEFAULT_FILTERS} from '../../features/search/criteria';
import {updateCriteria} from '../../features/search/criteriaSlice';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {SPACING} from '../../theme/tokens';
import {AreaList} from './AreaList';
import {CurrentAreaSection} from './CurrentAreaSection';
import {LocationProblemNotice} from './LocationProblemNotice';
import {PlaceResults} from './PlaceResults';
import {PopularCities} from './PopularCities';

export function AreaPickerScreen({navigation, route}: ScreenProps<'AreaPicker'>): ReactElement {
  const dispatch = useAppDispatch();
  const {isLocating, moveAreaToDevice} = useDeviceLocator();
  const activeArea = useAppSelector(selectActiveArea);
  const previousArea = useAppSelector(selectPreviousArea);
  const savedAreas = useAppSelector(selectSavedAreas);
  const [text, setText] = useState('');
  const placeQuery = usePlaceSearch(text);
  const [locationProblem, setLocationProblem] = useState(route.params?.locationProblem ?? null);

  function selectArea(area: AreaSelection): void {
    dispatch(setActiveArea(area));
    navigation.goBack();
  }

  async function selectBestMatch(): Promise<void> {
    const place = await dispatch(findBestPlace(text));
    if (place !== undefined && navigation.isFocused()) {
      selectArea(place);
    }
  }

  async function selectDeviceArea(): Promise<void> {
    const problem = await moveAreaToDevice();
    setLocationProblem(problem);
    if (problem === null && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function searchVenues(): void {
    dispatch(updateCriteria({...DEFAULT_FILTERS, text}));
    navigation.popTo('Tabs', {screen: 'Search'});
  }

  const currentAreaSection = activeArea && <CurrentAreaSection area={activeArea} />;
  return (
    <KeyboardAvoidingScreen>
      <StackHeader title="Choose an area" />
      <View style={styles.controls}>
        {locationProblem && <LocationProblemNotice problem={locationProblem} />}
        <SearchField
          autoFocus
          placeholder="Town, city or postcode"
          value={text}
          onChangeText={setText}
          onSubmitEditing={selectBestMatch}
        />
        <Button
          label="Use my location"
          icon="crosshairs-gps"
          variant="secondary"
          isBusy={isLocating}
          onPress={selectDeviceArea}
        />
      </View>
      {text.trim() === '' ? (
        <ScrollBody>
          {currentAreaSection}
          <AreaList
            title="Previous area"
            icon="history"
            areas={previousArea ? [previousArea] : []}
            onSelect={selectArea}
          />
          <AreaList
            title="Saved areas"
            icon="heart-outline"
            areas={savedAreas}
            onSelect={selectArea}
          />
          <PopularCities onSelect={selectArea} />
        </ScrollBody>
      ) : (
        <PlaceResults
          query={placeQuery}
          footer={currentAreaSection}
          onSelect={selectArea}
          onSearchVenues={searchVenues}
        />
      )}
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  controls: {gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs},
});
