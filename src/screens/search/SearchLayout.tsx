import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {InputHandle} from '../../components/InputBox';
import {SearchField} from '../../components/SearchField';
import {selectCriteria, updateCriteria} from '../../features/search/criteriaSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {SPACING} from '../../theme/tokens';
import {useSearchActions} from './useSearchActions';

interface SearchLayoutProps {
  hasResults: boolean;
  children: (focusField: () => void) => ReactNode;
}

/** The search field, fixed above the list or the map. */
export function SearchLayout({hasResults, children}: SearchLayoutProps): ReactElement {
  const dispatch = useAppDispatch();
  const {text} = useAppSelector(selectCriteria);
  const {submitText} = useSearchActions();
  const [field, setField] = useState<InputHandle | null>(null);
  return (
    <>
      <View style={styles.field}>
        <SearchField
          ref={setField}
          placeholder="Venue, town or postcode"
          value={text}
          onChangeText={nextText => dispatch(updateCriteria({text: nextText}))}
          onSubmitEditing={() => submitText(hasResults)}
        />
      </View>
      {children(() => field?.focus())}
    </>
  );
}

const styles = StyleSheet.create({
  // The map extends behind the field.
  field: {zIndex: 1, marginHorizontal: SPACING.gutter, marginVertical: SPACING.sm},
});
