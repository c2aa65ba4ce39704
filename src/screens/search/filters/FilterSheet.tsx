import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {ListGroup} from '../../../components/ListGroup';
import {Sheet} from '../../../components/Sheet';
import {SwitchRow} from '../../../components/SwitchRow';
import {countSheetFilters, SUBJECTS, toggleValue} from '../../../features/search/criteria';
import {selectCriteria, updateCriteria} from '../../../features/search/criteriaSlice';
import {SUBJECT_LABELS} from '../../../features/venues/labels';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {SPACING} from '../../../theme/tokens';

interface FilterSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** The less common filters. Each change applies at once. */
export function FilterSheet({isVisible, onClose}: FilterSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const criteria = useAppSelector(selectCriteria);
  const {subjects} = criteria;

  const actions = (
    <BottomBar>
      <Button
        label="Clear"
        variant="secondary"
        isDisabled={countSheetFilters(criteria) === 0}
        onPress={() =>
          dispatch(updateCriteria({freeAdmission: false, stepFree: false, subjects: []}))
        }
      />
      <Button label="Show results" onPress={onClose} />
    </BottomBar>
  );
  return (
    <Sheet title="Filters" footer={actions} isVisible={isVisible} onClose={onClose}>
      <ListGroup>
        <SwitchRow
          icon="ticket-outline"
          title="Free admission"
          value={criteria.freeAdmission}
          onValueChange={freeAdmission => dispatch(updateCriteria({freeAdmission}))}
        />
        <SwitchRow
          icon="wheelchair-accessibility"
          title="Step-free access"
          value={criteria.stepFree}
          onValueChange={stepFree => dispatch(updateCriteria({stepFree}))}
        />
      </ListGroup>
      <AppText role="heading" variant="overline" color="neutral" style={styles.heading}>
        Subjects
      </AppText>
      <View style={styles.subjects}>
        {SUBJECTS.map(subject => (
          <Chip
            key={subject}
            role="checkbox"
            label={SUBJECT_LABELS[subject]}
            icon={subjects.includes(subject) ? 'check' : undefined}
            isSelected={subjects.includes(subject)}
            onPress={() => dispatch(updateCriteria({subjects: toggleValue(subjects, subject)}))}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: SPACING.xs},
  subjects: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
