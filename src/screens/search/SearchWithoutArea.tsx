import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/ScrollBody';
import {hasFilters} from '../../features/search/criteria';
import {useSearchCriteria} from '../../features/search/useSearchCriteria';
import {useSuggestions} from '../../features/search/useSuggestions';
import {SUBJECT_LABELS} from '../../features/venues/labels';
import {SPACING} from '../../theme/tokens';
import {PopularCities} from '../area/PopularCities';
import {useLocateAction} from '../area/useLocateAction';
import {HintsCard} from './list/HintsCard';
import {NoMatches} from './list/NoMatches';
import {BestSuggestions, OtherSuggestions} from './list/SuggestionLists';
import {SearchLayout} from './SearchLayout';
import {useSearchActions} from './useSearchActions';

export function SearchWithoutArea(): ReactElement {
  const criteria = useSearchCriteria();
  const {text, subjects} = criteria;
  const filterLabel = subjects.map(subject => SUBJECT_LABELS[subject]).join(', ') || 'Filter set';
  const suggestions = useSuggestions(text);
  const {choosePlace} = useSearchActions();
  const {isLocating, locateDevice} = useLocateAction();

  return (
    <SearchLayout hasResults={false}>
      {focusField =>
        text.trim() === '' ? (
          <ScrollBody>
            <View style={styles.introduction}>
              {hasFilters(criteria) && (
                <Notice
                  tone="accent"
                  icon="map-marker-outline"
                  message={`${filterLabel}: now choose where to look.`}
                />
              )}
              <Button
                label="Search near me"
                icon="crosshairs-gps"
                variant="secondary"
                isBusy={isLocating}
                onPress={locateDevice}
              />
              <HintsCard onFocusField={focusField} />
            </View>
            <PopularCities onSelect={choosePlace} />
          </ScrollBody>
        ) : (
          <ScrollBody>
            <BestSuggestions suggestions={suggestions} />
            <OtherSuggestions suggestions={suggestions} listedVenues={[]} />
            <NoMatches area={null} suggestions={suggestions} />
          </ScrollBody>
        )
      }
    </SearchLayout>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: SPACING.md, paddingTop: SPACING.xs},
});
