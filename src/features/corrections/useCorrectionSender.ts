import {type CorrectionCreate, generatedApi} from '../../api/generated';
import {useClientId} from '../editor/useClientId';

type WithoutId<Request> = Request extends unknown ? Omit<Request, 'id'> : never;

const correctionsApi = generatedApi.enhanceEndpoints({
  endpoints: {createCorrection: {invalidatesTags: ['Moderation']}},
});

export function useCorrectionSender(): (fields: WithoutId<CorrectionCreate>) => Promise<unknown> {
  const id = useClientId();
  const [createCorrection] = correctionsApi.useCreateCorrectionMutation();
  return fields => createCorrection({correctionCreate: {...fields, id}}).unwrap();
}
