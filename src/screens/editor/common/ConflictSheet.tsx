import {type ReactElement, useState} from 'react';

import {AppText} from '../../../components/AppText';
import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {getRadioRowProps} from '../../../components/form/radioRowProps';
import {Icon} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import type {Conflict} from '../../../features/editor/useVersionedUpdate';

interface ConflictSheetProps {
  conflict: Conflict;
  /** Submits the form, which by then holds the merged values. */
  onMerged: () => void;
}

/** Shows what was saved since the form opened, and asks which to keep where both sides changed. */
export function ConflictSheet({conflict, onMerged}: ConflictSheetProps): ReactElement {
  const [remoteLabels, setRemoteLabels] = useState<string[]>([]);

  function renderChoice(label: string, text: string, isRemote: boolean): ReactElement {
    const isSelected = remoteLabels.includes(label) === isRemote;
    const otherLabels = remoteLabels.filter(otherLabel => otherLabel !== label);
    return (
      <ListRow
        {...getRadioRowProps(isSelected)}
        title={isRemote ? 'Keep theirs' : 'Keep yours'}
        subtitle={text}
        onPress={() => setRemoteLabels(isRemote ? [...otherLabels, label] : otherLabels)}
      />
    );
  }

  const actions = (
    <BottomBar>
      <Button
        label="Combine and save"
        onPress={() => {
          conflict.mergeChanges(remoteLabels);
          onMerged();
        }}
      />
    </BottomBar>
  );
  return (
    <Sheet
      isVisible
      title="Someone saved changes first"
      footer={actions}
      onClose={conflict.dismissConflict}>
      <AppText color="neutral">
        We’ll combine their changes with yours. Where you both changed the same thing, choose one.
      </AppText>
      {conflict.changes.map(({label, localText, remoteText}) => (
        <FieldFrame key={label} label={label}>
          {localText === null ? (
            <ListGroup>
              <ListRow
                title="Their change is kept"
                subtitle={remoteText}
                trailing={<Icon name="check" size={24} color="success" />}
              />
            </ListGroup>
          ) : (
            <ListGroup>
              {renderChoice(label, localText, false)}
              {renderChoice(label, remoteText, true)}
            </ListGroup>
          )}
        </FieldFrame>
      ))}
    </Sheet>
  );
}
