import {useRef, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';

import {isApiError} from '../../api/apiError';
import type {EditorVenue} from '../../api/generated';
import {UNCACHED_QUERY} from '../../api/requestOptions';
import {useAppDispatch} from '../../store/hooks';
import {type FieldGroup, listRemoteChanges, mergeRevisions, type RemoteChange} from './conflicts';
import {editorApi} from './editorApi';

export interface Conflict {
  changes: RemoteChange[];
  /** Merges the server's values into the form, so that the next save succeeds. */
  mergeChanges: (remoteLabels: readonly string[]) => void;
  dismissConflict: () => void;
}

interface VersionedUpdateOptions<Row, Values> {
  venue: EditorVenue;
  findRow: (venue: EditorVenue) => Row | undefined;
  buildValues: (row: Row, venue: EditorVenue) => Values;
  fieldGroups: readonly FieldGroup<Values>[];
}

interface VersionedUpdate<Row> {
  sendUpdate: (sendRequest: (expectedVersion: number) => Promise<Row>) => Promise<Row>;
  conflict: Conflict | null;
}

/** Sends the version that the form opened with, and merges three ways if the server has a newer one. */
export function useVersionedUpdate<
  Row extends {version: number},
  Values extends FieldValues,
  Output,
>(
  form: UseFormReturn<Values, unknown, Output>,
  {venue, findRow, buildValues, fieldGroups}: VersionedUpdateOptions<Row, Values>,
): VersionedUpdate<Row> {
  const dispatch = useAppDispatch();
  const [conflict, setConflict] = useState<Conflict | null>(null);
  const base = useRef({venue, row: findRow(venue)});

  async function sendWithVersionCheck(
    sendRequest: (expectedVersion: number) => Promise<Row>,
  ): Promise<Row> {
    const {venue: baseVenue, row: baseRow} = base.current;
    if (baseRow === undefined) {
      throw new Error('sendUpdate requires a row, but findRow returned undefined');
    }
    try {
      return await sendRequest(baseRow.version);
    } catch (error) {
      if (!isApiError(error) || error.code !== 'version_conflict') {
        throw error;
      }
      const remoteVenue = await dispatch(
        editorApi.endpoints.getVenueEditor.initiate({venueId: venue.id}, UNCACHED_QUERY),
      ).unwrap();
      const remoteRow = findRow(remoteVenue) ?? baseRow;
      const revisions = {
        base: buildValues(baseRow, baseVenue),
        local: form.getValues(),
        remote: buildValues(remoteRow, remoteVenue),
      };
      const changes = listRemoteChanges(fieldGroups, revisions);
      if (changes.length === 0) {
        // The version also covers fields outside this form, such as a venue's hours.
        return sendRequest(remoteRow.version);
      }
      setConflict({
        changes,
        mergeChanges(remoteLabels) {
          base.current = {venue: remoteVenue, row: remoteRow};
          form.setValues(mergeRevisions(fieldGroups, revisions, remoteLabels), {shouldDirty: true});
          form.clearErrors();
          setConflict(null);
        },
        dismissConflict: () => setConflict(null),
      });
      throw error;
    }
  }

  return {
    conflict,
    async sendUpdate(sendRequest) {
      const row = await sendWithVersionCheck(sendRequest);
      base.current = {venue, row};
      return row;
    },
  };
}
