import { LIMITS } from '@ambervial/domain/limits';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { usePostMessageMutation } from '../../../../api/threads';
import { Button, Column, Row, TextInput } from '../../../../components';
import { draftSent, draftTyped } from '../../../../redux/slices/messageDraftsSlice';

const Composer = ({ threadId }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector(state => state.messageDrafts.byThread[threadId]);
  const [post, { error }] = usePostMessageMutation();
  const hasText = Boolean(draft?.body.trim());

  const send = async () => {
    if (hasText && (await post(draft)).data) {
      dispatch(draftSent(draft));
    }
  };

  return (
    <Row align="flex-start">
      <Column grow>
        <TextInput
          label={t('messaging.message')}
          value={draft?.body}
          error={error?.message}
          maxLength={LIMITS.messageLength}
          enterKeyHint="send"
          blurOnSubmit={false}
          onChange={body => dispatch(draftTyped(threadId, body))}
          onSubmitEditing={send}
        />
      </Column>
      <Button large label={t('messaging.send')} disabled={!hasText} onPress={send} />
    </Row>
  );
};

export default Composer;
