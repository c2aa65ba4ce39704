import {type ApiError, normalizeError} from '../../api/apiError';
import {generatedApi, type SaveResponse} from '../../api/generated';
import {UNCACHED_QUERY, UNTRACKED_MUTATION} from '../../api/requestOptions';
import type {AppThunk} from '../../store/types';
import type {SaveChange, SavedItem} from './savedItem';

const {createArea, createSave, deleteArea, deleteSave, listAreas, listSaves} =
  generatedApi.endpoints;

function initiateChange({item, isSaved}: SaveChange): AppThunk<{unwrap: () => Promise<unknown>}> {
  if (item.kind === 'area') {
    return isSaved
      ? createArea.initiate({areaCreate: item.value}, UNTRACKED_MUTATION)
      : deleteArea.initiate({areaId: item.value.id}, UNTRACKED_MUTATION);
  }
  const saveTarget = {targetType: item.kind, targetId: item.value.id};
  return isSaved
    ? createSave.initiate({saveTarget}, UNTRACKED_MUTATION)
    : deleteSave.initiate(saveTarget, UNTRACKED_MUTATION);
}

/** Resolves to the server's refusal, or to null on success. Rejects if a retry can succeed. */
export function sendChange(change: SaveChange): AppThunk<Promise<ApiError | null>> {
  return async dispatch => {
    try {
      await dispatch(initiateChange(change)).unwrap();
      return null;
    } catch (caughtError) {
      const error = normalizeError(caughtError);
      if (error.isTransient || error.status === 401) {
        throw caughtError;
      }
      return error;
    }
  };
}

function convertSave({venue, event, createdAt}: SaveResponse): SavedItem[] {
  const savedAt = Date.parse(createdAt);
  if (venue !== null) {
    return [{kind: 'venue', value: venue, savedAt}];
  }
  return event === null ? [] : [{kind: 'event', value: event, savedAt}];
}

export function fetchSavedItems(): AppThunk<Promise<SavedItem[]>> {
  return async dispatch => {
    const [saves, areas] = await Promise.all([
      dispatch(listSaves.initiate(undefined, UNCACHED_QUERY)),
      dispatch(listAreas.initiate(undefined, UNCACHED_QUERY)),
    ]);
    // Both settle before a failure is thrown: a retry would otherwise share the response of a
    // request still in flight, which can predate later changes.
    if (!saves.isSuccess || !areas.isSuccess) {
      throw saves.error ?? areas.error;
    }
    return [
      ...saves.data.items.flatMap(convertSave),
      ...areas.data.items.map(({createdAt, id, label, lat, lng, radiusMiles}): SavedItem => ({
        kind: 'area',
        value: {id, label, lat, lng, radiusMiles},
        savedAt: Date.parse(createdAt),
      })),
    ];
  };
}
