import { LIMITS } from '@ambervial/domain/limits';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { usePostMessageMutation } from '../../../../api/threads';
import { Column, Row, TextInput, ToolButton } from '../../../../components';
import { draftSent, draftTyped } from '../../../../redux/slices/messageDraftsSlice';

const MOST_LINES_SHOWN = 4;

const Composer = ({ threadId, readNumber, onSent }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector(state => state.messageDrafts.byThread[threadId]);
  const [post, { error }] = usePostMessageMutation();
  const hasText = Boolean(draft?.body.trim());

  const send = async () => {
    if ((await post({ ...draft, readNumber })).data) {
      dispatch(draftSent(draft));
      onSent();
    }
  };

  return (
    <Row align="flex-start">
      <Column grow>
        <TextInput
          kind="long"
          label={t('messaging.message')}
          value={draft?.body}
          error={error?.message}
          maxLength={LIMITS.messageLength}
          numberOfLines={MOST_LINES_SHOWN}
          onChange={body => dispatch(draftTyped(threadId, body))}
        />
      </Column>
      <ToolButton
        kind="primary"
        icon="send"
        label={t('messaging.send')}
        disabled={!hasText}
        onPress={send}
      />
    </Row>
  );
};

export default Composer;
