import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import type {VenueMessageList, VenueSummary} from '../../api/generated';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useFormSubmission} from '../../components/form/useFormSubmission';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import {formatCount} from '../../features/editor/labels';
import {useClientId} from '../../features/editor/useClientId';
import {formatAge} from '../../features/feed/feedLabels';
import {DAILY_LIMIT_MESSAGE, messagesApi} from '../../features/messages/messagesApi';
import {
  getPreviewLink,
  MAX_MESSAGE_LENGTH,
  messageSchema,
} from '../../features/messages/messageSchema';
import {MessageCard} from '../activity/MessageCard';
import {useCloseWithToast} from '../editor/common/useCloseWithToast';
import {RecentMessages} from './RecentMessages';

export const MESSAGE_SCREEN_TITLE = 'Message followers';

interface MessageFormProps {
  venue: VenueSummary;
  messages: VenueMessageList;
}

export function MessageForm({venue, messages}: MessageFormProps): ReactElement {
  const {followerCount, dailyLimit, remainingCount} = messages;
  const followerLabel = formatCount(followerCount, 'follower');
  const closeWithToast = useCloseWithToast();
  const id = useClientId();
  const [createMessage] = messagesApi.useCreateMessageMutation();
  const form = useForm({resolver: zodResolver(messageSchema), defaultValues: {text: '', link: ''}});
  const [text, link] = useWatch({control: form.control, name: ['text', 'link']});
  const submission = useFormSubmission(form, {
    sendRequest: values =>
      createMessage({venueId: venue.id, messageCreate: {id, ...values}}).unwrap(),
    onSuccess: () =>
      closeWithToast(followerCount === 0 ? 'Message sent' : `Message sent to ${followerLabel}`),
  });
  const previewMessage = {
    text: text.trim() || 'Your message will appear here.',
    link: getPreviewLink(link),
  };
  return (
    <FormScreen title={MESSAGE_SCREEN_TITLE} submitLabel="Send message" submission={submission}>
      <ListGroup>
        <ListRow
          icon="account-heart-outline"
          title={followerLabel}
          subtitle={`${remainingCount} of ${dailyLimit} daily messages left`}
        />
      </ListGroup>
      {remainingCount === 0 && <Notice message={DAILY_LIMIT_MESSAGE} />}
      {followerCount === 0 && (
        <Notice message="A message reaches only the people who have already saved your venue." />
      )}
      <TextField
        multiline
        control={form.control}
        name="text"
        label="Message"
        placeholder="Share news, a change of plan or an invitation"
        characterLimit={MAX_MESSAGE_LENGTH}
      />
      <TextField
        control={form.control}
        name="link"
        kind="url"
        label="Link (optional)"
        placeholder="www.example.org"
        hint="Without a link, the message opens your venue’s page."
      />
      <View>
        <SeparatorLabel label="Preview" />
        <MessageCard isUnread venue={venue} message={previewMessage} timeLabel={formatAge(0)} />
      </View>
      {messages.items.length > 0 && <RecentMessages messages={messages.items} />}
    </FormScreen>
  );
}
