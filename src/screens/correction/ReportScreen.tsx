import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {View} from 'react-native';

import {ConfirmationScreen} from '../../components/ConfirmationScreen';
import {FieldFrame} from '../../components/form/FieldFrame';
import {FormScreen} from '../../components/form/FormScreen';
import {getRadioRowProps} from '../../components/form/radioRowProps';
import {useFormSubmission} from '../../components/form/useFormSubmission';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {buildReport, OTHER_REASON, REPORT_COPY} from '../../features/corrections/reports';
import {reportSchema} from '../../features/corrections/schemas';
import {useCorrectionSender} from '../../features/corrections/useCorrectionSender';
import type {ScreenProps} from '../../navigation/routes';
import {NoteField} from './NoteField';
import {ReportedContent} from './ReportedContent';

export function ReportScreen({navigation, route}: ScreenProps<'Report'>): ReactElement {
  const report = buildReport(route.params);
  const {noun, reasons} = REPORT_COPY[report.kind];
  const title = `Report ${noun}`;
  const question = `What’s wrong with this ${noun}?`;
  const [isSent, setIsSent] = useState(false);
  const sendCorrection = useCorrectionSender();
  const form = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: {reason: '', text: ''},
  });
  const {
    field: {value: selectedReason, onChange: setSelectedReason},
    fieldState,
  } = useController({control: form.control, name: 'reason'});
  const submission = useFormSubmission(form, {
    sendRequest: ({text}) => sendCorrection({...report, text}),
    onSuccess: () => setIsSent(true),
  });

  if (isSent) {
    return (
      <ConfirmationScreen
        title={title}
        message={`A moderator will look at this ${noun}. The venue won’t be told who reported it.`}
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <FormScreen title={title} submitLabel="Send report" submission={submission}>
      {report.kind === 'photoReport' && <ReportedContent imageUrl={report.photoUrl} text={null} />}
      <FieldFrame label={question} errorMessage={fieldState.error?.message}>
        <View role="radiogroup" aria-label={question}>
          <ListGroup>
            {reasons.map(reason => (
              <ListRow
                key={reason}
                {...getRadioRowProps(reason === selectedReason)}
                title={reason}
                onPress={() => setSelectedReason(reason)}
              />
            ))}
          </ListGroup>
        </View>
      </FieldFrame>
      <NoteField
        control={form.control}
        name="text"
        label={selectedReason === OTHER_REASON ? 'Details' : 'Details (optional)'}
      />
    </FormScreen>
  );
}
