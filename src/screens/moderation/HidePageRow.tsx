import {type ReactElement, useState} from 'react';

import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {moderationApi} from '../../features/moderation/moderationApi';
import {useModerationRequest} from '../../features/moderation/useModerationRequest';
import {useAppNavigation} from '../../navigation/routes';

interface HidePageRowProps {
  targetType: 'venue' | 'event';
  targetId: string;
  title: string;
}

/** Hides the venue or the event whose page is open, and closes that page. */
export function HidePageRow({title, ...contentTarget}: HidePageRowProps): ReactElement {
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hideContent] = moderationApi.useHideContentMutation();
  const request = useModerationRequest(() => hideContent({contentTarget}), `${title} is hidden`);
  const {targetType} = contentTarget;

  async function hidePage(): Promise<void> {
    if ((await request.sendRequest()) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <ListRow
        icon="eye-off-outline"
        tone="danger"
        title={`Hide this ${targetType}`}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={`Hide this ${targetType}?`}
        message={`Visitors will no longer see ${title}. You can restore it from Hidden content, in Moderation.`}
        confirmLabel={`Hide ${targetType}`}
        isVisible={isConfirming}
        isBusy={request.status === 'pending'}
        errorMessage={request.errorMessage}
        onConfirm={hidePage}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
